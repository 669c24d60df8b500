import type { Translations } from '../en';

export const reading: Translations['reading'] = {
  noValue: 'Noch keine Werte',
  soFarToday: 'Heute bisher',
  range: {
    between: '{{min}}–{{max}}',
    betweenSigned: '{{min}} bis {{max}}',
    atLeast: 'ab {{min}}',
    atMost: 'bis {{max}}',
  },
  rangeStatus: {
    inside: 'Im Zielbereich',
    outside: 'Außerhalb',
    none: 'Kein Zielbereich',
  },
  trend: {
    up: 'Gestiegen',
    down: 'Gesunken',
    flat: 'Stabil',
  },
  spokenTrend: {
    good: 'Diese Woche: {{change}}, eine gute Entwicklung',
    bad: 'Diese Woche: {{change}}, eine schlechte Entwicklung',
    neutral: 'Diese Woche: {{change}}',
  },
  changeSince: '{{change}} seit {{date}}',
  unchangedSince: 'Wie am {{date}}',
};
