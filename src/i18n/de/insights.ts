import type { Translations } from '../en';

export const insights: Translations['insights'] = {};
