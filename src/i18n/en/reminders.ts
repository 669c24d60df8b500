export const reminders = {
  title: 'Reminders',
  add: 'Add reminder',
  emptyTitle: 'Set a reminder',
  emptyMessage: 'Get a nudge to add a new value',
  switchLabel: 'Reminder at {{time}}, {{schedule}}',
  notification: {
    body: 'Time to check in. Add your latest value.',
    action: 'Add value',
  },
  schedule: {
    once: 'Once · {{day}}',
    daily: 'Every day',
    weekly: 'Every {{weekday}}',
    monthly: 'Monthly on day {{day}}',
    monthlyLastDay: 'Last day of every month',
  },
  status: {
    nextToday: 'Next: today at {{time}}',
    nextTomorrow: 'Next: tomorrow at {{time}}',
    nextOnDate: 'Next: {{date}} at {{time}}',
    disabled: 'Turned off',
    noWeekday: 'No day chosen',
    expired: 'This time has passed',
    overLimit: 'Not scheduled: too many reminders',
  },
  banner: {
    permissionDenied:
      'Notifications are turned off for Rangeline, so your reminders cannot reach you.',
    openSettings: 'Open settings',
    schedulingFailed:
      'Your reminders are saved, but not all of them could be scheduled.',
    overLimit:
      'This device cannot schedule any more reminders. Turn some off, or choose fewer weekdays.',
  },
  editor: {
    newTitle: 'New reminder',
    editTitle: 'Edit reminder',
    enabled: 'Remind me',
    time: 'Time',
    repeat: 'Repeat',
    rules: {
      once: 'Once',
      daily: 'Daily',
      weekly: 'Weekly',
      monthly: 'Monthly',
    },
    date: 'Date',
    weekdays: 'Days of the week',
    dayOfMonth: 'Day of the month',
    shortMonthHint: 'In shorter months, you are reminded on the last day.',
    weekdayRequired: 'Choose at least one day.',
    futureRequired: 'Choose a date and time in the future.',
    delete: 'Delete reminder',
    deleteTitle: 'Delete this reminder?',
    deleteMessage: 'The metric and its values stay.',
  },
};
