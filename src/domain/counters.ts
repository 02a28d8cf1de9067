export const ENGINE_COMPONENTS = ['engine1', 'engine2', 'engine3', 'engine4'] as const;
export const COUNTER_COMPONENTS = ['airframe', ...ENGINE_COMPONENTS, 'apu'] as const;
export type CounterComponent = (typeof COUNTER_COMPONENTS)[number];

/** The totals of one component, or a difference between totals. Lists follow COUNTER_COMPONENTS. */
export type Counter = { component: CounterComponent; hourTenths: number; cycles: number };

/** What a trip's legs add to the counters. */
export type CounterUsage = { flightHourTenths: number; landings: number; engineCycles: number };

export const COMPONENT_LABELS: Record<CounterComponent, string> = {
  airframe: 'Airframe',
  engine1: 'Engine 1',
  engine2: 'Engine 2',
  engine3: 'Engine 3',
  engine4: 'Engine 4',
  apu: 'APU',
};

export function listComponents(engineCount: number, hasApu: boolean): CounterComponent[] {
  const components: CounterComponent[] = ['airframe', ...ENGINE_COMPONENTS.slice(0, engineCount)];
  return hasApu ? [...components, 'apu'] : components;
}

export function findCounter(counters: Counter[], component: CounterComponent): Counter | undefined {
  return counters.find((counter) => counter.component === component);
}

export function getAirframeCounter(counters: Counter[]): Counter {
  const counter = findCounter(counters, 'airframe');
  if (!counter) throw new Error('counters has no airframe component');
  return counter;
}

/** Returns the components of counters, with the values of replacements where it has them. */
export function replaceCounters(counters: Counter[], replacements: Counter[]): Counter[] {
  return counters.map((counter) => findCounter(replacements, counter.component) ?? counter);
}

export function addCounters(counters: Counter[], differences: Counter[]): Counter[] {
  return counters.map(({ component, hourTenths, cycles }) => {
    const difference = findCounter(differences, component);
    return {
      component,
      hourTenths: hourTenths + (difference?.hourTenths ?? 0),
      cycles: cycles + (difference?.cycles ?? 0),
    };
  });
}

/** Returns counters minus baseline. A component that baseline lacks has a difference of zero. */
export function subtractCounters(counters: Counter[], baseline: Counter[]): Counter[] {
  return counters.map((counter) => {
    const base = findCounter(baseline, counter.component) ?? counter;
    return {
      component: counter.component,
      hourTenths: counter.hourTenths - base.hourTenths,
      cycles: counter.cycles - base.cycles,
    };
  });
}

export function areCountersEqual(counters: Counter[], baseline: Counter[]): boolean {
  return subtractCounters(counters, baseline).every(
    ({ hourTenths, cycles }) => hourTenths === 0 && cycles === 0,
  );
}

export function hasLowerCounter(counters: Counter[], baseline: Counter[]): boolean {
  return subtractCounters(counters, baseline).some(
    ({ hourTenths, cycles }) => hourTenths < 0 || cycles < 0,
  );
}

/** The APU does not run with the flight time, so its reading is typed at close. */
export function calculateEndingCounters(beginCounters: Counter[], usage: CounterUsage): Counter[] {
  const hourTenths = usage.flightHourTenths;
  return addCounters(beginCounters, [
    { component: 'airframe', hourTenths, cycles: usage.landings },
    ...ENGINE_COMPONENTS.map((component) => ({
      component,
      hourTenths,
      cycles: usage.engineCycles,
    })),
  ]);
}
