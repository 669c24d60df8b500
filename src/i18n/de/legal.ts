import type { Translations } from '../en';

export const legal: Translations['legal'] = {};
