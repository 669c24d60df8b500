import { convert, type Unit } from 'convert';

/** Units in one group convert into each other. Gallons and fluid ounces are US units. */
const UNIT_GROUPS: string[][] = [
  ['kg', 'lb', 'st'],
  ['g', 'oz'],
  ['km', 'mi', 'm'],
  ['cm', 'in'],
  ['h', 'min', 's'],
  ['L', 'ml', 'm³', 'gal', 'fl oz'],
  ['kWh', 'Wh'],
  ['°C', '°F'],
] satisfies Unit[][];

// Twelve digits remove conversion noise such as 33.7999999999999 °F.
const SIGNIFICANT_DIGITS = 12;

/** Returns the units that a metric linked to a source in `sourceUnit` can have. */
export function getCompatibleUnits(sourceUnit: string): string[] {
  return UNIT_GROUPS.find(units => units.includes(sourceUnit)) ?? [sourceUnit];
}

export function convertValue(
  value: number,
  sourceUnit: string,
  targetUnit: string,
): number {
  if (sourceUnit === targetUnit) {
    return value;
  }
  if (!getCompatibleUnits(sourceUnit).includes(targetUnit)) {
    throw new RangeError(
      `sourceUnit "${sourceUnit}" does not convert to targetUnit "${targetUnit}"`,
    );
  }
  const convertedValue = convert(value, sourceUnit as Unit).to(
    targetUnit as Unit,
  );
  return Number(convertedValue.toPrecision(SIGNIFICANT_DIGITS));
}
