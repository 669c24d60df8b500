import type { Translations } from '../en';

export const insights: Translations['insights'] = {
  title: 'Einblicke',
  change: {
    up: 'Diese Woche {{percent}} höher',
    down: 'Diese Woche {{percent}} niedriger',
    upFromZero: 'Diese Woche gestiegen',
    downFromZero: 'Diese Woche gesunken',
    detail: 'Im Mittel {{current}}, zuvor {{previous}}',
  },
  namedChange: {
    up: '{{name}}: {{percent}} höher',
    down: '{{name}}: {{percent}} niedriger',
    upFromZero: '{{name}} gestiegen',
    downFromZero: '{{name}} gesunken',
    detail: 'Größte Veränderung der Woche',
  },
  streak: {
    title: '{{dayCount}} Tage im Zielbereich',
    cappedTitle: 'Über ein Jahr im Zielbereich',
    detail: 'Seit {{date}}: {{range}}',
  },
  milestone: {
    title: 'Meilenstein in Gefahr',
    detail: 'Im Rückstand: {{target}} bis {{date}}',
    namedDetail: '{{name}}: {{target}} bis {{date}}',
  },
};
