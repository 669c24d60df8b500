export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  badge: {
    off: 'Off',
    signedOut: 'Signed out',
    expired: 'Expired',
    confirming: 'Starting',
    offline: 'Offline',
    pending: 'Pending {{number}}',
    rejected: '{{number}} not synced',
    retrying: 'Retrying',
    syncing: 'Syncing',
    synced: 'Synced {{timeAgo}}',
  },
  state: {
    off: 'Sync is off',
    signedOut: 'Sign in to sync',
    expired: 'Sync has stopped',
    confirming: 'Confirming your purchase',
    offline: 'Waiting for a connection',
    retrying: 'Sync did not finish',
    syncing: 'Syncing',
    synced: 'Up to date',
    partlySynced: 'Partly synced',
  },
  explanation: {
    off: 'Everything stays on this device. Rangeline Plus keeps your devices in sync.',
    signedOut: 'Your data is safe on this device, and syncs once you sign in.',
    expired:
      'Rangeline Plus has expired. Your data is safe on this device, and syncs again when you renew.',
    confirming: 'Sync starts as soon as the store has confirmed it.',
    offline:
      'Keep going. Your changes are saved, and sync when you are back online.',
    retrying:
      'Your changes are safe on this device. Rangeline tries again by itself.',
  },
  lastSync: 'Last synced {{timeAgo}}',
  progress: {
    upload: 'Uploading {{completed}} of {{total}}',
    download: 'Downloading {{completed}} of {{total}}',
  },
  notice: {
    offline: 'You are offline. Sync continues when you are back online.',
    failed: 'Sync did not finish. Rangeline tries again by itself.',
  },
  rejected: {
    title: 'Not synced',
    message_one:
      'This change was not accepted, so it is only on this device. Edit it, or sync again.',
    message_other:
      'These changes were not accepted, so they are only on this device. Edit them, or sync again.',
    more: 'And {{number}} more',
    dashboard: 'Dashboard',
    metric: 'Metric',
    milestone: 'Milestone · {{value}}',
    entry: 'Value · {{value}} · {{day}}',
    deleted: '{{description}} · deleted',
  },
};
