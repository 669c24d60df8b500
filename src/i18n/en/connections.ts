export const connections = {
  title: 'Connections',
  intro:
    'Connected services fill in your metrics for you, even while the app is closed.',
  available: 'Available',
  edit: 'Edit connections',
  empty: {
    title: 'No services yet',
    message:
      'There is nothing to connect right now. New services appear here as soon as they are available.',
    action: 'Check again',
  },
  missing: {
    title: 'Service not available',
    message:
      'Rangeline no longer connects to this service. The values it imported stay.',
  },
  actions: {
    connect: 'Connect',
    reconnect: 'Reconnect',
    disconnect: 'Disconnect',
    syncNow: 'Sync now',
    renew: '$t(common.renewSubscription)',
    signIn: 'Sign in',
    showConnection: 'View connection',
    editMetric: 'Change source',
    chooseUnit: 'Choose a unit',
    spoken: '{{action}} {{name}}',
  },
  states: {
    active: { badge: 'Active', headline: 'Up to date' },
    syncing: { badge: 'Syncing', headline: 'Checking for new values' },
    importing: { badge: 'Importing', headline: 'Importing history' },
    slow: { badge: 'Slow', headline: 'Taking longer than usual' },
    overdue: { badge: 'Not current', headline: 'No recent sync' },
    error: { badge: 'Problem', headline: 'Cannot sync right now' },
    revoked: { badge: 'Access ended', headline: 'Access ended' },
    paused: { badge: 'Paused', headline: 'Imports are paused' },
    disconnected: { badge: 'Disconnected', headline: 'Not connected' },
  },
  synced: 'Synced {{time}}',
  neverSynced: 'Not synced yet',
  metricCount_one: '{{count}}\u00A0metric',
  metricCount_other: '{{count}}\u00A0metrics',
  nothingTracked: { headline: 'Connected', hint: 'Choose what to track' },
  progress: {
    label: 'Import progress',
    starting: 'Starting with the newest values',
    reached_one: 'Back to {{month}} · {{countText}}\u00A0value',
    reached_other: 'Back to {{month}} · {{countText}}\u00A0values',
  },
  problems: {
    slow: '{{name}} is slow to answer. New values appear as soon as it does.',
    overdue: 'There may be newer values at {{name}} than the ones you see.',
    paused:
      'Rangeline Plus has expired, so imports are paused. Your values are safe, and the gap fills in when you renew.',
    disconnected:
      '{{name}} is disconnected, so no new values arrive. Connect it again and the gap fills in.',
    retryAt: '{{cause}} We will try again at {{time}}.',
    retryOn: '{{cause}} We will try again on {{date}} at {{time}}.',
    retrying: '{{cause}} We are trying again.',
  },
  errors: {
    access_refused: {
      title: 'Access was refused',
      cause: '{{name}} refused our request. Reconnecting usually fixes this.',
    },
    access_revoked: {
      title: 'Access ended',
      cause:
        '{{name}} no longer allows access. Your values are safe, and the gap fills in when you reconnect.',
    },
    client_rejected: {
      title: 'Problem on our side',
      cause:
        '{{name}} did not recognize Rangeline. You do not need to do anything.',
    },
    incompatible_unit: {
      title: 'A unit does not fit',
      cause:
        'Values from {{name}} do not convert to the unit of a linked metric. Open that metric to choose another unit.',
    },
    internal_error: {
      title: 'Problem on our side',
      cause: 'Something went wrong on our side.',
    },
    invalid_response: {
      title: 'Unreadable answer',
      cause: '{{name}} sent data that we could not read.',
    },
    provider_timeout: {
      title: 'Service was too slow',
      cause: '{{name}} took too long to answer.',
    },
    provider_unavailable: {
      title: 'Service did not answer',
      cause: '{{name}} is not answering.',
    },
    rate_limited: { title: 'Service was busy', cause: '{{name}} is busy.' },
  },
  metricNotices: {
    importing: 'Importing history from {{name}}',
    signedOut: {
      label: 'Signed out',
      message:
        'This metric gets its values from a connected service. Sign in to receive new ones.',
    },
    unchecked: {
      label: 'Not checked',
      message:
        'We could not check the service behind this metric. There may be newer values.',
    },
    unavailable: {
      label: 'No source',
      message:
        'The service behind this metric no longer offers its values. The ones you have stay.',
    },
    denied: {
      label: 'Not shared',
      message:
        '{{name}} does not share these values with Rangeline. Reconnect and allow them.',
    },
    incompatibleUnit: {
      label: 'Check unit',
      message:
        'Values from {{name}} do not convert to the unit of this metric.',
    },
  },
  data: {
    title: 'Data',
    notShared: 'Not shared with Rangeline',
    allow: 'Allow',
  },
  howItWorks: {
    title: 'How it works',
    consent: {
      title: 'You choose what to share',
      hint: 'Disconnect {{name}} at any time',
    },
    history: {
      title: 'A year of history',
      hint: 'Your charts are full from the start',
    },
    updates: {
      title: 'New values every hour',
      hint: 'They arrive on all your devices',
    },
  },
  activity: {
    title: 'Recent activity',
    empty: 'The first sync will appear here.',
    unavailable: 'Recent activity could not be loaded.',
    nothingNew: 'Nothing new',
    added_one: '{{countText}} new value',
    added_other: '{{countText}} new values',
    corrected_one: '{{countText}} value corrected',
    corrected_other: '{{countText}} values corrected',
    deleted_one: '{{countText}} value removed',
    deleted_other: '{{countText}} values removed',
    skipped_one: '{{countText}} invalid value skipped',
    skipped_other: '{{countText}} invalid values skipped',
    triedAgain: 'tried again',
  },
  disconnect: {
    title: 'Disconnect {{name}}?',
    message:
      'Rangeline gives up its access, so no new values arrive. You keep all your values.',
    done: '{{name}} is disconnected.',
  },
  syncDeferred: '{{name}} asked us to wait before the next sync.',
};
