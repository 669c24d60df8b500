import type { Translations } from '../en';

export const milestone: Translations['milestone'] = {};
