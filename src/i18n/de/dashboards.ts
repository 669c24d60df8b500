import type { Translations } from '../en';

export const dashboards: Translations['dashboards'] = {};
