export const deletion = {
  title: 'Delete all data',
  accountTitle: 'Delete account',
  heading: 'This cannot be undone',
  subheading: 'Only a backup can bring your data back',
  exportFirst: 'Export a backup first',
  device: {
    title: 'Everything on this device',
    subtitle:
      'Dashboards, metrics, values, milestones, reminders, widget data and settings',
  },
  accountData: {
    title: 'Everything in your account',
    subtitle:
      'Synced data, connections and AI tokens. Your other devices are signed out, and each keeps its own copy.',
  },
  account: 'Also delete my account',
  subscriptionNotice:
    'This does not cancel a subscription. To stop paying, cancel it in the store.',
  signedOutNotice:
    'You are signed out, so the data in {{email}} stays. Sign in to delete it too.',
  confirmationLabel: 'Type {{word}} to confirm',
  confirmationError: 'First type {{word}}, in capital letters.',
  action: 'Delete everything',
  accountAction: 'Delete account and data',
  success: 'All your data was deleted',
  errors: {
    offline:
      'You are offline, so nothing was deleted. Connect to the internet and try again.',
    signedOut: 'You were signed out, so nothing on this device was deleted.',
    unconfirmed:
      'Rangeline did not confirm the deletion, so nothing on this device was deleted. Try again in a moment.',
    storageFailed: 'Not everything on this device could be deleted. Try again.',
  },
};
