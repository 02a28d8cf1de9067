import uniqBy from 'lodash/uniqBy';
import * as yup from 'yup';
import { createRequiredTextSchema, TEXT_LIMITS } from './field-schemas';
import type { Squawk, SquawkSeverity, SquawkStatus } from './squawk';
import { normalizeSearchText } from './text';

export type SquawkFormValues = Pick<Squawk, 'system' | 'description' | 'severity' | 'status'>;

const SUGGESTION_COUNT = 6;

const COMMON_SYSTEMS = [
  'Avionics',
  'Cabin',
  'Electrical',
  'Engine',
  'Landing gear',
  'Lights',
  'Air conditioning',
  'Airframe',
  'APU',
  'Autopilot',
  'Brakes',
  'Communications',
  'Doors',
  'Fire protection',
  'Flight controls',
  'Fuel',
  'Galley',
  'Hydraulics',
  'Ice protection',
  'Instruments',
  'Lavatory',
  'Navigation',
  'Oxygen',
  'Pressurization',
  'Propeller',
  'Tires',
  'Windows',
];

export const squawkSchema = yup.object({
  system: createRequiredTextSchema('System', TEXT_LIMITS.name),
  description: createRequiredTextSchema('Description', TEXT_LIMITS.paragraph),
  severity: yup.string<SquawkSeverity>().required(),
  status: yup.string<SquawkStatus>().required(),
});

export function getSquawkFormValues(squawk: Squawk | null): SquawkFormValues {
  return {
    system: squawk?.system ?? '',
    description: squawk?.description ?? '',
    severity: squawk?.severity ?? 'Deferred',
    status: squawk?.status ?? 'Open',
  };
}

/** Suggests the pilot's recent systems before the common ones, and none once text is one of them. */
export function listSystemSuggestions(text: string, recentSystems: string[]): string[] {
  const search = normalizeSearchText(text);
  const systems = uniqBy([...recentSystems, ...COMMON_SYSTEMS], (system) =>
    normalizeSearchText(system),
  );
  if (systems.some((system) => normalizeSearchText(system) === search)) return [];
  return systems
    .filter((system) => normalizeSearchText(system).includes(search))
    .slice(0, SUGGESTION_COUNT);
}
