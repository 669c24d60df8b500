import type { Translations } from '../en';

export const paywall: Translations['paywall'] = {};
