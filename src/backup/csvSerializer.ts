import { getLocalDateTime } from '@rangeline/core';
import Papa from 'papaparse';
import type { Services } from '../services/createServices';
import type { ExportSerializer } from './ExportSerializer';

type Cell = string | number | null;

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

function serializeRows(rows: Cell[][]): string {
  return Papa.unparse(rows, {
    newline: LINE_BREAK,
    quotes: (cell: Cell) =>
      typeof cell === 'string' && OTHER_DELIMITER.test(cell),
  });
}

// Not papaparse's `escapeFormulae`, which would apply the pattern to the dates too.
function escapeText(text: string): string {
  return REINTERPRETED_TEXT.test(text) ? `'${text}` : text;
}

/** Numbers have a decimal point and dates are ISO 8601 in every locale. */
export function createCsvSerializer({
  localization,
}: Services): ExportSerializer {
  const { t, currentDate } = localization.store.getState();
  const headings = COLUMNS.map(column => t(`backup.csv.columns.${column}`));
  const originNames = t('backup.csv.origins', { returnObjects: true });

  return {
    fileName: `rangeline-values-${currentDate}.csv`,
    mimeType: 'text/csv',
    maxCharacterCount: Infinity,
    header: BYTE_ORDER_MARK + serializeRows([headings]) + LINE_BREAK,
    separator: LINE_BREAK,
    footer: '',
    serializeEntries(entries, { dashboard, metric }) {
      const metricCells = [dashboard.name, metric.name, metric.unit].map(
        escapeText,
      );
      const rows = entries.map(entry => {
        const { date, time } = getLocalDateTime(entry);
        return [
          ...metricCells,
          date,
          time,
          entry.value,
          entry.note && escapeText(entry.note),
          originNames[entry.origin],
          entry.utcOffsetMinutes / 60,
        ];
      });
      return serializeRows(rows);
    },
  };
}
