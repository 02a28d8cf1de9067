import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { renderTripWithLegs } from '../render-legs';
import { fillField, pressButton, pressRadio, typeText } from '../user-actions';

it('AC-1 shows a flight time of 1.5 for Off 14:00 and On 15:30 on a fresh install', async () => {
  await renderApp({ showsWelcome: true });
  await pressButton('Get started');
  await pressButton('New trip');
  await pressButton('Add aircraft');
  await fillField('Registration', 'N482TS');
  await pressRadio('1');
  await fillField('Airframe hours', '1200.0');
  await fillField('Airframe cycles', '900');
  await pressButton('Engine 1: same as airframe');
  await pressButton('Done');
  await pressButton('Add leg');
  await fillField('Off', '14:00');
  await fillField('On', '15:30');

  expect(await screen.findByLabelText('Flight time: 1.5')).toBeVisible();
  await pressButton('Done');
  expect(await screen.findByRole('heading', { name: 'Legs · 1.5 h flight' })).toBeVisible();
});

describe('with an On time earlier than the Off time', () => {
  async function submitReversedTimes() {
    const app = await renderTripWithLegs({ editedLegId: 'new' });
    await typeText('Off', '1400');
    await typeText('On', '1330');
    await pressButton('Done');
    return app;
  }

  it('AC-3 stays in the editor and shows a field error', async () => {
    await submitReversedTimes();
    expect(await screen.findByText('On must be after Off (14:00).')).toBeVisible();
  });

  it('AC-3 does not save the leg', async () => {
    const app = await submitReversedTimes();
    expect(await app.readLegs()).toEqual([]);
  });
});

it('logs a return leg with all four times in 5 taps from the Trip editor', async () => {
  const app = await renderTripWithLegs({ legs: [{}] });
  const taps = [
    ['Return leg', '2027-01-10T23:40Z'],
    ['Out now', '2027-01-10T23:50Z'],
    ['Off now', '2027-01-10T23:58Z'],
    ['On now', '2027-01-11T03:05Z'],
    ['In now', '2027-01-11T03:12Z'],
  ] as const;
  for (const [name, time] of taps) {
    app.services.clock.now = Date.parse(time);
    await pressButton(name);
  }

  expect((await app.readLegs())[1]).toMatchObject({
    fromAirport: 'KASE',
    toAirport: 'KTEB',
    date: '2027-01-10',
    outMinutes: 1430,
    offMinutes: 1438,
    onMinutes: 1625,
    inMinutes: 1632,
  });
});
