import type { Translations } from '../en';

export const health: Translations['health'] = {};
