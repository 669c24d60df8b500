import type { Translations } from '../en';

export const sources: Translations['sources'] = {
  origins: {
    health: 'Health',
    external: 'Verbundener Dienst',
    assistant: 'KI-Assistent',
  },
  linked: '{{dashboard}} › {{metric}}',
  linkedConverted: '{{dashboard}} › {{metric}} · {{sourceUnit}} in {{unit}}',
  notTracked: 'Wird nicht erfasst',
  track: {
    action: 'Erfassen',
    title: '{{name}} erfassen',
    newMetric: 'Neue Kennzahl',
    newMetricHint: 'Vorbereitet, mit bis zu einem Jahr Verlauf',
    existingMetrics: 'Oder in eine vorhandene Kennzahl importieren',
    showAll: 'Aus allen Kennzahlen wählen',
    unavailable: 'Diese Quelle ist nicht mehr verfügbar.',
  },
};
