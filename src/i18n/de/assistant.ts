import type { Translations } from '../en';

export const assistant: Translations['assistant'] = {};
