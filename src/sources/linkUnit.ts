import { getCompatibleUnits } from '@rangeline/core';

const REGIONAL_UNITS = [
  { metric: 'kg', imperial: 'lb' },
  { metric: 'km', imperial: 'mi' },
  { metric: 'cm', imperial: 'in' },
  { metric: '°C', imperial: '°F' },
];

/** Returns the unit that `metricUnit` names among those that `sourceUnit` converts to. */
export function findCompatibleUnit(
  sourceUnit: string,
  metricUnit: string,
): string | undefined {
  // People also type "Kg" and "lbs".
  const typedUnit = metricUnit.trim().toLowerCase();
  return getCompatibleUnits(sourceUnit).find(unit =>
    [unit.toLowerCase(), `${unit.toLowerCase()}s`].includes(typedUnit),
  );
}

/** The preselected unit of a new link: the metric's own if possible, or else the region's. */
export function getLinkUnit(
  sourceUnit: string,
  metricUnit: string,
  usesMetricSystem: boolean,
): string {
  const regionalUnits = REGIONAL_UNITS.find(
    ({ metric, imperial }) => sourceUnit === metric || sourceUnit === imperial,
  );
  return (
    findCompatibleUnit(sourceUnit, metricUnit) ??
    regionalUnits?.[usesMetricSystem ? 'metric' : 'imperial'] ??
    sourceUnit
  );
}
