// Every response is bounded, so that it fits an assistant's context.
export const PAGE_SIZE = 100;
export const MAX_VALUE_COUNT = 500;
export const MAX_MILESTONE_COUNT = 20;
export const MAX_SUGGESTION_COUNT = 30;
export const DEFAULT_PERIOD_DAYS = 30;
