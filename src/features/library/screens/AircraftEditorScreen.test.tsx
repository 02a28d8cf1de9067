import { screen } from '@testing-library/react-native';
import { findAircraft, getAircraft } from '@/database/aircraft';
import { listDraftsByKind, saveDraft } from '@/database/form-drafts';
import { insertAircraftFixture, insertTripFixture } from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import { fillField, pressButton, pressRadio, typeText } from '../../../../test/user-actions';

function renderNewAircraft() {
  return renderApp({
    getRoutes: () => [{ name: 'AircraftEditor', params: { aircraftId: 'new' } }],
  });
}

function renderStoredAircraft() {
  return renderApp({
    seed: (transaction) => insertAircraftFixture(transaction),
    getRoutes: (aircraftId) => [{ name: 'AircraftEditor', params: { aircraftId } }],
  });
}

it('stores a new aircraft with an upper-case registration and its starting values', async () => {
  const app = await renderNewAircraft();
  await fillField('Registration', ' n19ka ');
  await pressRadio('1');
  await fillField('Airframe hours', '1,200.5');
  await fillField('Airframe cycles', '900');
  await pressButton('Engine 1: same as airframe');
  await pressButton('Done');

  expect(await app.read((reader) => findAircraft(reader, 'new'))).toMatchObject({
    registration: 'N19KA',
    counters: [
      { component: 'airframe', hourTenths: 12_005, cycles: 900 },
      { component: 'engine1', hourTenths: 12_005, cycles: 900 },
    ],
  });
});

it('stays on the screen and names the field when Done finds an error', async () => {
  await renderStoredAircraft();
  await typeText('Airframe hours', '1200.55');
  await pressButton('Done');

  expect(await screen.findByText('Airframe hours can have 1 decimal at most.')).toBeVisible();
});

it('restores invalid input after a restart', async () => {
  const app = await renderNewAircraft();
  await typeText('Airframe hours', '12x');
  await app.restart();

  expect(await screen.findByLabelText('Airframe hours')).toHaveDisplayValue('12x');
});

it('stores no draft when the editor is left untouched', async () => {
  const app = await renderNewAircraft();
  await pressButton('Back');

  expect(await app.read((reader) => listDraftsByKind(reader, 'aircraft'))).toEqual([]);
});

it('writes a valid detail on blur', async () => {
  const app = await renderStoredAircraft();
  await fillField('Operator', 'Summit Jets');

  const aircraft = await app.read((reader) => getAircraft(reader, app.seeded));
  expect(aircraft.operator).toBe('Summit Jets');
});

it('keeps the stored counters when an edit to them is left without Done', async () => {
  const app = await renderStoredAircraft();
  await fillField('Airframe hours', '1300');
  await pressButton('Back');

  const aircraft = await app.read((reader) => getAircraft(reader, app.seeded));
  expect(aircraft.counters[0]?.hourTenths).toBe(12_000);
});

it('stores the torque unit of a turboprop', async () => {
  const app = await renderStoredAircraft();
  await pressRadio('Turboprop');
  await pressRadio('psi');

  const aircraft = await app.read((reader) => getAircraft(reader, app.seeded));
  expect(aircraft.torqueUnit).toBe('psi');
});

it('warns when another aircraft has the typed registration', async () => {
  await renderApp({
    seed: (transaction) => insertAircraftFixture(transaction),
    getRoutes: () => [{ name: 'AircraftEditor', params: { aircraftId: 'new' } }],
  });
  await typeText('Registration', 'n482ts');

  expect(await screen.findByText(/^N482TS is already in your Library/)).toBeVisible();
});

it('asks for the starting values when Done follows a quick-add with no typing', async () => {
  await renderApp({
    getRoutes: () => [
      { name: 'AircraftEditor', params: { aircraftId: 'new', registration: 'N19KA' } },
    ],
  });
  await pressButton('Done');

  expect(await screen.findByText('Airframe hours is required.')).toBeVisible();
});

it('offers the engine count when a draft changed it before the first trip', async () => {
  await renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction, { id: 'stored' });
      const draft = { kind: 'aircraft', recordId: aircraftId, parentId: null, title: '' } as const;
      await saveDraft(transaction, draft, { engineCount: 1 });
      await insertTripFixture(transaction, { aircraftId });
    },
    getRoutes: () => [{ name: 'AircraftEditor', params: { aircraftId: 'stored' } }],
  });

  expect(await screen.findByRole('radio', { name: '2' })).toBeVisible();
});

it('shows the stored totals beside a restored edit that would replace them', async () => {
  const app = await renderStoredAircraft();
  await typeText('Airframe hours', '13');
  await app.restart();

  expect(await screen.findByText('Was 1200.0 hours, 900 cycles.')).toBeVisible();
});
