import type { Translations } from '../en';

export const metricDetail: Translations['metricDetail'] = {};
