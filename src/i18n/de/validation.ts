import type { Translations } from '../en';

export const validation: Translations['validation'] = {
  required: 'Fülle dieses Feld aus.',
  tooLong: 'Verwende höchstens {{maximum}} Zeichen.',
  numberRequired: 'Gib eine Zahl ein.',
  numberInvalid: 'Das ist keine Zahl. Gib zum Beispiel {{example}} ein.',
  numberTooLarge: 'Verwende höchstens 15 Stellen vor dem Komma.',
};
