import { getLocalDateTime, memoizeByKey, type Entry } from '@rangeline/core';
import Papa from 'papaparse';
import type { Services } from '../services/createServices';
import type { ExportSerializer } from './ExportSerializer';

const COLUMNS = [
  'dashboard',
  'metric',
  'unit',
  'date',
  'time',
  'value',
  'note',
  'origin',
  'utcOffset',
] as const;
// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/** Text that a spreadsheet would run as a formula, or turn into a number or date (`007`, `1/2`). */
const REINTERPRETED_TEXT = /^[=+\-@]|^\d[\d\s.,:/%+eE-]*$/;
/** Spreadsheets can also split a line at these characters. */
const OTHER_DELIMITER = /[;\t]/;

// Only text goes through papaparse, which is slow for the millions of cells that need no quotes.
function serializeText(text: string): string {
  return Papa.unparse([[text]], {
    escapeFormulae: REINTERPRETED_TEXT,
    quotes: OTHER_DELIMITER.test(text),
  });
}

/** Numbers have a decimal point and dates are ISO 8601 in every locale. */
export function createCsvSerializer({
  localization,
}: Services): ExportSerializer {
  const { t, currentDate } = localization.store.getState();
  const headings = COLUMNS.map(column =>
    serializeText(t(`backup.csv.columns.${column}`)),
  );
  const serializeOrigin = memoizeByKey((origin: Entry['origin']) =>
    serializeText(t(`backup.csv.origins.${origin}`)),
  );

  return {
    fileName: `rangeline-values-${currentDate}.csv`,
    mimeType: 'text/csv',
    maxCharacterCount: Infinity,
    header: BYTE_ORDER_MARK + headings.join(',') + LINE_BREAK,
    separator: LINE_BREAK,
    footer: '',
    serializeEntries(entries, { dashboard, metric }) {
      const metricCells = [dashboard.name, metric.name, metric.unit]
        .map(serializeText)
        .join(',');
      const lines = entries.map(entry => {
        const { date, time } = getLocalDateTime(entry);
        return [
          metricCells,
          date,
          time,
          entry.value,
          entry.note ? serializeText(entry.note) : '',
          serializeOrigin(entry.origin),
          entry.utcOffsetMinutes / 60,
        ].join(',');
      });
      return lines.join(LINE_BREAK);
    },
  };
}
