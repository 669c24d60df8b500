import type { Translations } from '../en';

export const metricEditor: Translations['metricEditor'] = {};
