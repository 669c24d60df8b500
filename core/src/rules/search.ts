import type { Metric } from '../schemas/metric';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/ß/g, 'ss');
}

/** Matches every word of `query` in the name or unit, ignoring case and accents. */
export function searchMetrics<Item extends Pick<Metric, 'name' | 'unit'>>(
  metrics: readonly Item[],
  query: string,
): Item[] {
  const terms = normalizeSearchText(query).split(/\s+/);
  return metrics.filter(({ name, unit }) => {
    const searchText = normalizeSearchText(`${name} ${unit}`);
    return terms.every(term => searchText.includes(term));
  });
}
