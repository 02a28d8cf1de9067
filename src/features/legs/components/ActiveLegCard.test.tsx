import { screen } from '@testing-library/react-native';
import { BLANK_LEG_TIMES } from '@/domain/leg';
import { FaultInjector } from '../../../../test/faults/fault-injector';
import { renderTripWithLegs } from '../../../../test/render-legs';
import { pressButton } from '../../../../test/user-actions';

// The test clock starts at 2027-01-10 17:00Z, and the leg fixture is dated 2027-01-08.

function renderPlannedLeg() {
  return renderTripWithLegs({ legs: [BLANK_LEG_TIMES] });
}

function renderAirborneLeg(date: string) {
  return renderTripWithLegs({
    legs: [{ ...BLANK_LEG_TIMES, date, outMinutes: 906, offMinutes: 918 }],
  });
}

it('stamps Out with the UTC date and minute', async () => {
  const app = await renderPlannedLeg();
  await pressButton('Out now');

  expect(await app.readLegs()).toMatchObject([{ date: '2027-01-10', outMinutes: 1020 }]);
});

it('plays one haptic tap per stamp', async () => {
  const app = await renderPlannedLeg();
  await pressButton('Out now');

  expect(app.services.haptics.tapCount).toBe(1);
});

it('ignores the second tap of a double tap', async () => {
  const app = await renderPlannedLeg();
  await pressButton('Out now');
  app.services.clock.now += 400;
  await pressButton('Off now');

  expect(await app.readLegs()).toMatchObject([{ outMinutes: 1020, offMinutes: null }]);
});

it('restores the time and the date on Undo', async () => {
  const app = await renderPlannedLeg();
  await pressButton('Out now');
  await pressButton('Undo');

  expect(await app.readLegs()).toMatchObject([{ date: '2027-01-08', outMinutes: null }]);
});

it('keeps the minute of the tap when a failed stamp is retried', async () => {
  let injector!: FaultInjector;
  const app = await renderTripWithLegs({
    legs: [BLANK_LEG_TIMES],
    configure: (services) => void (injector = new FaultInjector(services)),
  });
  injector.start((call) => call.includes('INSERT INTO legs'));
  await pressButton('Out now');
  await screen.findByText("Couldn't log that time.");
  injector.stop();
  app.services.clock.now += 60_000;
  await pressButton('Retry');

  expect(await app.readLegs()).toMatchObject([{ outMinutes: 1020 }]);
});

it('shows the time since Off', async () => {
  await renderAirborneLeg('2027-01-10');

  expect(await screen.findByText('Leg 1 · Airborne 1:42')).toBeVisible();
});

it('shows the block time in place of the button after In', async () => {
  const app = await renderAirborneLeg('2027-01-10');
  await pressButton('On now');
  app.services.clock.now += 6 * 60_000;
  await pressButton('In now');

  expect(await screen.findByLabelText('Block time: 2.0')).toBeVisible();
});

it('advances the Zulu clock', async () => {
  const app = await renderAirborneLeg('2027-01-10');
  await screen.findByText('17:00Z');
  app.services.clock.now += 60_000;

  expect(await screen.findByText('17:01Z')).toBeVisible();
});

it('explains a stamp that would exceed 24 hours', async () => {
  await renderAirborneLeg('2027-01-08');
  await pressButton('On now');

  expect(await screen.findByText(/On was not logged: .* is over 24 hours ago/)).toBeOnTheScreen();
});

it('is hidden for an old leg typed without Out and In', async () => {
  await renderTripWithLegs({ legs: [{ outMinutes: null, inMinutes: null }] });
  await screen.findByRole('button', { name: /^Leg 1 / });

  expect(screen.queryByRole('button', { name: /now$/ })).toBeNull();
});
