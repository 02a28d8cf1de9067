import type { Counter } from './counters';
import type { Instant } from './dates';

export type EngineKind = 'Jet' | 'Turboprop';

export const TORQUE_UNITS = ['ft-lb', 'psi', '%'] as const;
export type TorqueUnit = (typeof TORQUE_UNITS)[number];

export type AircraftDetails = {
  registration: string;
  type: string | null;
  serial: string | null;
  operator: string | null;
  engineCount: number;
  engineKind: EngineKind;
  /** The unit of new torque readings. A jet does not use it. */
  torqueUnit: TorqueUnit;
  /** One entry per engine, in position order. */
  engineSerials: (string | null)[];
};

export type Aircraft = AircraftDetails & {
  id: string;
  isArchived: boolean;
  counters: Counter[];
};

export type CounterEventKind = 'Created' | 'ManualEdit' | 'Close' | 'Reopen';

/** One change of an aircraft's counters, with the values after it. */
export type CounterEvent = {
  sequence: number;
  kind: CounterEventKind;
  tripNumber: string | null;
  counters: Counter[];
  createdAt: Instant;
};

/** Gives "VPBLX" for "vp-blx", since a registration is written with and without its hyphen. */
export function normalizeRegistration(registration: string): string {
  return registration.replace(/[\s-]/g, '').toUpperCase();
}
