import type { Translations } from '../en';

export const entry: Translations['entry'] = {};
