import type { TableName, TableRow } from '@rangeline/core';

type RowField<Table extends TableName> = keyof TableRow<Table> & string;

const COMMON_TYPES = {
  id: 'uuid',
  updatedAt: 'timestamptz',
  deletedAt: 'timestamptz',
};

/** The PostgreSQL type of each field of core's rows. */
export const COLUMN_TYPES: {
  [Table in TableName]: Record<RowField<Table>, string>;
} = {
  dashboards: {
    ...COMMON_TYPES,
    name: 'text',
    color: 'text',
    symbol: 'text',
    sortIndex: 'integer',
    createdAt: 'timestamptz',
  },
  metrics: {
    ...COMMON_TYPES,
    dashboardId: 'uuid',
    name: 'text',
    unit: 'text',
    decimals: 'integer',
    aggregation: 'text',
    rangeMin: 'double precision',
    rangeMax: 'double precision',
    higherIsBetter: 'boolean',
    source: 'text',
    sourceRef: 'text',
    importStartDate: 'date',
    sortIndex: 'integer',
    widgetPinned: 'boolean',
  },
  milestones: {
    ...COMMON_TYPES,
    metricId: 'uuid',
    startValue: 'double precision',
    startDate: 'date',
    targetValue: 'double precision',
    targetDate: 'date',
  },
  entries: {
    ...COMMON_TYPES,
    metricId: 'uuid',
    value: 'double precision',
    recordedAt: 'timestamptz',
    utcOffsetMinutes: 'integer',
    note: 'text',
    origin: 'text',
    externalId: 'text',
    isUserEdited: 'boolean',
  },
};

/** Selecting these fields gives core's row, without the server's own columns. */
export function getRowFields<Table extends TableName>(
  table: Table,
): RowField<Table>[] {
  return Object.keys(COLUMN_TYPES[table]) as RowField<Table>[];
}
