export const insights = {
  title: 'Insights',
  change: {
    up: 'Up {{percent}} this week',
    down: 'Down {{percent}} this week',
    upFromZero: 'Up this week',
    downFromZero: 'Down this week',
    detail: 'Average {{current}}, from {{previous}}',
  },
  namedChange: {
    up: '{{name}} up {{percent}}',
    down: '{{name}} down {{percent}}',
    upFromZero: '{{name}} went up',
    downFromZero: '{{name}} went down',
    detail: 'Your biggest change this week',
  },
  streak: {
    title: '{{dayCount}} days in range',
    cappedTitle: 'Over a year in range',
    detail: '{{range}} since {{date}}',
  },
  milestone: {
    title: 'Milestone at risk',
    detail: 'Behind on {{target}} by {{date}}',
    namedDetail: '{{name}}: {{target}} by {{date}}',
  },
};
