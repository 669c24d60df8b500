export { buildDataSet, type DataSetName } from './dataSets';
export { generateRows } from './generateRows';
export { SAMPLE_IDS } from './ids';
