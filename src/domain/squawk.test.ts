import { type Squawk, type SquawkSeverity, type SquawkStatus, summarizeSquawks } from './squawk';

function createSquawk(severity: SquawkSeverity, status: SquawkStatus = 'Open'): Squawk {
  const ids = { id: 'squawk', aircraftId: 'aircraft', tripId: null };
  return {
    ...ids,
    system: 'Lights',
    description: 'Inop.',
    severity,
    status,
    createdAt: 0,
    photos: [],
  };
}

it.each([
  ['None', []],
  ['1 open, deferred', [createSquawk('Deferred')]],
  ['1 closed', [createSquawk('Grounding', 'Closed')]],
  ['2 open, 1 grounding', [createSquawk('Info'), createSquawk('Grounding')]],
  ['1 open, info · 1 closed', [createSquawk('Info'), createSquawk('Grounding', 'Closed')]],
])('summarizes squawks as "%s"', (expectedText, squawks) => {
  expect(summarizeSquawks(squawks)).toBe(expectedText);
});
