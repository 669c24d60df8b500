export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signedOutTitle: 'Not signed in',
  plan: {
    free: 'Free · your data stays on this device',
    renews: 'Rangeline Plus · renews {{date}}',
    ends: 'Rangeline Plus · ends {{date}}',
    expired: 'Rangeline Plus has expired',
  },
  subscription: {
    title: 'Subscription',
    benefits: 'Sync, services, AI access',
    active: 'Active',
    expired: 'Expired',
    badge: 'Plus',
    subscribe: 'Get Plus',
    renew: 'Renew subscription',
    manage: 'Manage subscription',
    manageFailed: 'The store could not be opened. Try again in a moment.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    confirm: 'Sign out of this device',
    message: 'Sync stops. Your data stays on this device and in your account.',
    unsyncedMessage_one:
      'One change has not reached your account yet. It stays on this device, with the rest of your data, and is uploaded when you sign in again.',
    unsyncedMessage_other:
      '{{number}} changes have not reached your account yet. They stay on this device, with the rest of your data, and are uploaded when you sign in again.',
  },
  email: {
    default: {
      title: 'Your numbers, everywhere',
      message:
        'We email you a code. There is no password, and a new address creates an account.',
    },
    purchased: {
      title: 'One step to go',
      message:
        'Sign in to use Rangeline Plus. We email you a code, so there is no password.',
    },
    expired: {
      title: 'Welcome back',
      message:
        'You were signed out. Your data is still on this device, and syncs again once you sign in.',
    },
    label: 'Email',
    placeholder: 'you@example.com',
    invalid: 'Enter an email address like you@example.com.',
    uploadTitle: 'What is uploaded',
    uploadNotice:
      'With Rangeline Plus: your dashboards, metrics, milestones, values and notes, including imported health values.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Six-digit code',
    incomplete: 'Enter all six digits.',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'A new code is on its way.',
    changeEmail: 'Change email',
  },
  upload: {
    title: 'Upload this device’s data?',
    message:
      'It is merged with what is in {{email}}. The newest edit or deletion wins.',
    otherAccount:
      'This device last synced with {{email}}. That account’s data on this device would be uploaded too.',
    dashboards: 'Dashboards',
    metrics: 'Metrics',
    history: 'All their values and milestones',
    health: 'Including notes and health values',
    confirm: 'Upload and sync',
    decline: 'Don’t upload, stay signed out',
  },
  signedIn: {
    message: 'Signed in as {{email}}',
    withoutPlus: 'Signed in. Sync needs Rangeline Plus.',
  },
  errors: {
    offline: 'You are offline. Connect to the internet and try again.',
    unreachable:
      'Rangeline could not be reached. Check your connection and try again.',
    invalid_code:
      'That code is wrong or no longer works. Check it, or send a new one.',
    rate_limited: 'Too many attempts. Wait a while, then try again.',
    mail_unavailable: 'The email could not be sent. Try again in a moment.',
    unknown: 'That did not work. Try again in a moment.',
  },
};
