import { formatShortDecimal } from './decimal';

export const FUEL_UNITS = ['lb', 'gal', 'kg', 'L'] as const;
export type FuelUnit = (typeof FUEL_UNITS)[number];

export type Fuel = { quantityTenths: number; unit: FuelUnit };

/** Gives "1,350 lb". */
export function formatFuel({ quantityTenths, unit }: Fuel): string {
  return `${formatShortDecimal(quantityTenths, 1)} ${unit}`;
}

/** Returns one total per unit. Units are never converted. */
export function sumFuelByUnit(values: (Fuel | null)[]): Fuel[] {
  return FUEL_UNITS.flatMap((unit) => {
    const quantities = values.flatMap((fuel) => (fuel?.unit === unit ? fuel.quantityTenths : []));
    return quantities.length > 0
      ? { unit, quantityTenths: quantities.reduce((a, b) => a + b) }
      : [];
  });
}
