export const reading = {
  noValue: 'No values yet',
  soFarToday: 'So far today',
  range: {
    between: '{{min}}–{{max}}',
    betweenSigned: '{{min}} to {{max}}',
    atLeast: '{{min}} or more',
    atMost: '{{max}} or less',
  },
  rangeStatus: {
    inside: 'In range',
    outside: 'Out of range',
    none: 'No target range',
  },
  trend: {
    up: 'Up',
    down: 'Down',
    flat: 'Steady',
  },
  spokenTrend: {
    good: '{{change}} this week, a good change',
    bad: '{{change}} this week, a bad change',
    neutral: '{{change}} this week',
  },
  changeSince: '{{change}} since {{date}}',
  unchangedSince: 'Same as {{date}}',
};
