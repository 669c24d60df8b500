export const URL_PREFIX = 'rangeline://';

export function getMetricUrl(metricId: string): string {
  return `${URL_PREFIX}metrics/${metricId}`;
}

export function getAddValueUrl(metricId: string): string {
  return `${getMetricUrl(metricId)}/add`;
}
