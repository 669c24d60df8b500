import type { Translations } from '../en';

export const widgets: Translations['widgets'] = {
  title: 'Widgets',
  noMetrics: 'Lege in Rangeline eine Kennzahl an, um sie hier zu sehen',
  metricRemoved: 'Kennzahl entfernt',
  preview: {
    title: 'Alles im Blick',
    message: 'Das kleine Widget zeigt eine Kennzahl, das mittlere bis zu vier.',
    small: 'Kleines Widget',
    medium: 'Mittleres Widget',
  },
  pins: {
    title: 'Angeheftete Kennzahlen',
    hint: 'Hefte bis zu vier für deine Widgets an. Sonst zeigen sie deine ersten Kennzahlen.',
    pinMetric: '{{name}} anheften',
  },
  empty: {
    title: 'Noch nichts zu sehen',
    message:
      'Lege zuerst eine Kennzahl an. Danach behältst du sie auf dem Startbildschirm im Blick.',
    action: 'Zu den Dashboards',
  },
  guide: {
    title: 'So fügst du Widgets hinzu',
    open: {
      title: 'Widget-Galerie öffnen',
      ios: 'Halte den Home-Bildschirm gedrückt und tippe auf „Bearbeiten“, dann auf „Widget hinzufügen“. Du brauchst iOS\u00A017 oder neuer.',
      android:
        'Halte eine freie Stelle auf dem Startbildschirm gedrückt und tippe auf „Widgets“.',
    },
    add: {
      title: 'Rangeline suchen',
      ios: 'Wische zur gewünschten Größe und tippe auf „Widget hinzufügen“.',
      android: 'Ziehe die gewünschte Größe auf den Startbildschirm.',
    },
    choose: {
      title: 'Inhalt wählen',
      ios: 'Zuerst zeigt es deine angehefteten Kennzahlen. Für andere halte es gedrückt und tippe auf „Widget bearbeiten“.',
      android:
        'Wähle aus der Liste, die sich öffnet. Ohne Auswahl zeigt es deine angehefteten Kennzahlen.',
    },
  },
};
