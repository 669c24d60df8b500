import { searchMetrics } from '@rangeline/core';
import { MAX_SUGGESTION_COUNT } from '@rangeline/core/assistant';
import { createHttpError } from '../../http/HttpError';
import type { VisibleMetric } from '../data/visibleRows';

const nameCollator = new Intl.Collator('en', { sensitivity: 'base' });

/** Has no values, because a token without the read scope also gets this text. */
function formatSuggestions(metrics: VisibleMetric[]): string {
  if (metrics.length === 0) {
    return 'The account has no synced metrics; the user must create one in the app.';
  }
  const suggestions = metrics
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ id, name, unit, dashboardName }) => ({
      id,
      name,
      unit,
      dashboardName,
    }));
  const omittedCount = metrics.length - suggestions.length;
  const suffix = omittedCount > 0 ? ` (${omittedCount} more are omitted)` : '';
  return `Retry with the id of one of these, and ask the user if unsure: ${JSON.stringify(suggestions)}${suffix}`;
}

/** Accepts only an id or a whole name, so that a value never goes to a metric with a similar name. */
export function getExactMetric(
  metrics: VisibleMetric[],
  reference: string,
): VisibleMetric {
  const matches = metrics.filter(
    ({ id, name }) =>
      id === reference.toLowerCase() ||
      nameCollator.compare(name, reference) === 0,
  );
  if (matches.length === 1) {
    return matches[0];
  }
  if (matches.length > 1) {
    throw createHttpError(
      'ambiguous_metric',
      `metric: ${matches.length} metrics are named "${reference}". ${formatSuggestions(matches)}`,
    );
  }
  const similarMetrics = searchMetrics(metrics, reference);
  const suggestions = formatSuggestions(
    similarMetrics.length > 0 ? similarMetrics : metrics,
  );
  throw createHttpError(
    'metric_not_found',
    `metric: No metric has the id or name "${reference}". ${suggestions}`,
  );
}

/** Also accepts a search text with one result, such as "weight" for "Body weight". */
export function getMatchingMetric(
  metrics: VisibleMetric[],
  reference: string,
): VisibleMetric {
  const matches = searchMetrics(metrics, reference);
  return matches.length === 1 ? matches[0] : getExactMetric(metrics, reference);
}
