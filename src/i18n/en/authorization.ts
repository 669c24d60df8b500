export const authorization = {
  title: 'Connect {{name}}',
  opening: {
    title: 'Opening {{name}}',
    message: 'You sign in there and choose what to share with Rangeline.',
  },
  completing: {
    title: 'Finishing up',
    message: 'We are confirming your choice with {{name}}.',
  },
  secureHost: 'Secure page on {{host}}',
  insecureHost: 'Unencrypted page on {{host}}',
  connected: '{{name}} is connected.',
  cancelled: 'Cancelled. Nothing was changed.',
  notNow: 'Not now',
  failures: {
    denied: {
      title: 'Access not allowed',
      message:
        'Nothing was shared. To import your values, allow access when {{name}} asks.',
    },
    offline: {
      title: 'You are offline',
      message: 'Connect to the internet and try again.',
    },
    unavailable: {
      title: '{{name}} is not answering',
      message: 'Check your internet connection, or try again in a moment.',
    },
    expired: {
      title: 'That took too long',
      message: 'For your safety, connecting times out after ten minutes.',
    },
    otherAccount: {
      title: 'That is a different account',
      message:
        'Sign in with the {{name}} account you used before. To switch accounts, disconnect {{name}} first.',
    },
    subscriptionEnded: {
      title: 'Rangeline Plus has expired',
      message: 'Renew it to connect {{name}}.',
    },
    unknown: {
      title: 'Could not connect',
      message: 'Nothing was changed. Try again in a moment.',
    },
  },
};
