export const widgets = {
  title: 'Widgets',
  noMetrics: 'Add a metric in Rangeline to see it here',
  metricRemoved: 'Metric removed',
  preview: {
    title: 'At a glance',
    message: 'The small widget shows one metric, the medium one up to four.',
    small: 'Small widget',
    medium: 'Medium widget',
  },
  pins: {
    title: 'Pinned metrics',
    hint: 'Pin up to four for your widgets. Without pins, they show your first metrics.',
    pinMetric: 'Pin {{name}}',
  },
  empty: {
    title: 'Nothing to show yet',
    message:
      'Add a metric first. Then you can keep it in view on your home screen.',
    action: 'Go to dashboards',
  },
  guide: {
    title: 'How to add a widget',
    open: {
      title: 'Open the widget gallery',
      ios: 'Touch and hold your Home Screen, then tap Edit and Add Widget. You need iOS\u00A017 or later.',
      android:
        'Touch and hold an empty spot on your home screen, then tap Widgets.',
    },
    add: {
      title: 'Find Rangeline',
      ios: 'Swipe to the size you like and tap Add Widget.',
      android: 'Drag the size you like onto your home screen.',
    },
    choose: {
      title: 'Choose what it shows',
      ios: 'It starts with your pinned metrics. For others, touch and hold it and tap Edit Widget.',
      android:
        'Pick from the list that opens, or pick none to follow your pinned metrics.',
    },
  },
};
