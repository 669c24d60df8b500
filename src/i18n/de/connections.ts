import type { Translations } from '../en';

export const connections: Translations['connections'] = {};
