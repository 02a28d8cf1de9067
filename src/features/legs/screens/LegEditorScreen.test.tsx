import { screen } from '@testing-library/react-native';
import { getPassengerNames } from '@/database/people';
import {
  closeTripFixture,
  insertLegFixture,
  insertPassengerFixture,
} from '../../../../dev/fixtures';
import { renderTripWithLegs } from '../../../../test/render-legs';
import {
  fillField,
  pickDate,
  pressButton,
  pressCheckbox,
  typeText,
} from '../../../../test/user-actions';

const OVERNIGHT_TIMES = { outMinutes: 1328, offMinutes: 1340, onMinutes: 1625, inMinutes: 1632 };

/** KTEB to KASE on 2027-01-08: Out 13:50, Off 14:00, On 15:30, In 15:38. */
function renderStoredLeg() {
  return renderTripWithLegs({ legs: [{}], editedLegId: 'leg-1' });
}

function renderOvernightLeg() {
  return renderTripWithLegs({ legs: [OVERNIGHT_TIMES], editedLegId: 'leg-1' });
}

describe('a new leg', () => {
  it('starts at the previous destination with its passengers and date', async () => {
    const app = await renderTripWithLegs({
      editedLegId: 'new',
      seed: async (transaction, tripId) => {
        const passengerIds = [await insertPassengerFixture(transaction, 'Dana Whitlock')];
        await insertLegFixture(transaction, { tripId, passengerIds });
      },
    });
    await fillField('To', ' kvny ');

    expect((await app.readLegs())[1]).toMatchObject({
      fromAirport: 'KASE',
      toAirport: 'KVNY',
      date: '2027-01-08',
      passengerIds: [expect.any(String)],
    });
  });

  it('is not stored when left untouched', async () => {
    const app = await renderTripWithLegs({ legs: [{}], editedLegId: 'new' });
    await pressButton('Done');

    expect(await app.readLegs()).toHaveLength(1);
  });

  it('takes a recent airport as its destination', async () => {
    const app = await renderTripWithLegs({ legs: [{}], editedLegId: 'new' });
    await pressButton('Use KTEB');

    expect((await app.readLegs())[1]).toMatchObject({ fromAirport: 'KASE', toAirport: 'KTEB' });
  });

  it('restores invalid input with its error after a restart', async () => {
    const app = await renderTripWithLegs({ editedLegId: 'new' });
    await typeText('Off', '2220');
    await typeText('On', '0305');
    await app.restart();

    expect(await screen.findByText('On must be after Off (22:20).')).toBeVisible();
  });
});

describe('times', () => {
  it('updates the block time while typing', async () => {
    await renderStoredLeg();
    await typeText('In', '1620');

    expect(screen.getByLabelText('Block time: 2.5')).toBeVisible();
  });

  it('shows no error for a half-typed time', async () => {
    await renderStoredLeg();
    await typeText('On', '154');

    expect(screen.queryByText(/must be after/)).toBeNull();
  });

  it('keeps the stored times while one is out of order', async () => {
    const app = await renderStoredLeg();
    await fillField('On', '1330');
    await pressButton('Back');

    expect(await app.readLegs()).toMatchObject([{ onMinutes: 930 }]);
  });

  it('stores On and In on the next day after "Next day"', async () => {
    const app = await renderTripWithLegs({ editedLegId: 'new' });
    await fillField('Off', '2220');
    await fillField('On', '305');
    await pressButton('Next day');
    await fillField('In', '0312Z');

    expect(await app.readLegs()).toMatchObject([{ onMinutes: 1625, inMinutes: 1632 }]);
  });

  it('marks each time on the next day', async () => {
    await renderOvernightLeg();

    expect(await screen.findAllByText('+1')).toHaveLength(2);
  });

  it('shows the order error again after "Same day"', async () => {
    await renderOvernightLeg();
    await pressButton('Same day');

    expect(await screen.findByText('On must be after Off (22:20).')).toBeVisible();
  });

  it('stores corrected times on the same day', async () => {
    const app = await renderOvernightLeg();
    await fillField('On', '2305');
    await fillField('In', '2312');

    expect(await app.readLegs()).toMatchObject([{ onMinutes: 1385, inMinutes: 1392 }]);
  });

  it('shows an error for a block time over 24 hours', async () => {
    await renderOvernightLeg();
    await fillField('In', '2209');

    expect(await screen.findByText('In is more than 24 hours after Out (22:08).')).toBeVisible();
  });

  it('warns of an overlap with another leg', async () => {
    await renderTripWithLegs({ legs: [{}], editedLegId: 'new' });
    await fillField('Off', '1500');
    await fillField('On', '1600');

    expect(await screen.findByText('Overlaps leg 1. Check the date and times.')).toBeVisible();
  });

  it('stores a picked UTC date', async () => {
    const app = await renderStoredLeg();
    await pressButton('UTC date: Jan 8, 2027');
    await pickDate('2027-01-09');

    expect(await app.readLegs()).toMatchObject([{ date: '2027-01-09', offMinutes: 840 }]);
  });
});

it('swaps the airports', async () => {
  const app = await renderStoredLeg();
  await pressButton('Swap airports');

  expect(await app.readLegs()).toMatchObject([{ fromAirport: 'KASE', toAirport: 'KTEB' }]);
});

it('stores each fuel value with its own unit', async () => {
  const app = await renderStoredLeg();
  await fillField('Fuel uplift', '2347,5');
  await pressButton('Fuel uplift unit: lb');
  await pressButton('Litres (L)');
  await fillField('Fuel remaining', '1,350');

  expect(await app.readLegs()).toMatchObject([
    {
      fuelUplift: { quantityTenths: 23_475, unit: 'L' },
      fuelRemaining: { quantityTenths: 13_500, unit: 'lb' },
    },
  ]);
});

it('stores a picked and a quick-added passenger', async () => {
  const app = await renderTripWithLegs({
    legs: [{}],
    editedLegId: 'leg-1',
    seed: (transaction) => insertPassengerFixture(transaction, 'Dana Whitlock'),
  });
  await pressButton('Add passengers');
  await pressCheckbox('Dana Whitlock');
  await typeText('Search or type a new name', 'Inés Carreño');
  await pressButton('Add “Inés Carreño”');

  const [leg] = await app.readLegs();
  const namesById = await app.read((reader) => getPassengerNames(reader, leg!.passengerIds));
  expect(leg!.passengerIds.map((id) => namesById[id])).toEqual(['Dana Whitlock', 'Inés Carreño']);
});

it('removes the last passenger', async () => {
  const app = await renderTripWithLegs({
    editedLegId: 'stored',
    seed: async (transaction, tripId) => {
      const passengerIds = [await insertPassengerFixture(transaction, 'Dana Whitlock')];
      await insertLegFixture(transaction, { id: 'stored', tripId, passengerIds });
    },
  });
  await pressButton('Remove Dana Whitlock');

  expect(await app.readLegs()).toMatchObject([{ passengerIds: [] }]);
});

it('stores the fields under More', async () => {
  const app = await renderStoredLeg();
  await pressButton('More');
  await fillField('Landings', '3');
  await fillField('Engine cycles', '0');
  await pressButton('Operation: Not set');
  await pressButton('Part 135');
  await fillField('Engine 2 oil added', '1.5');

  expect(await app.readLegs()).toMatchObject([
    { landings: 3, engineCycles: 0, operationKind: 'Part 135', oilAddedTenths: [null, 15] },
  ]);
});

it('opens More when it holds a value', async () => {
  await renderTripWithLegs({ legs: [{ landings: 2 }], editedLegId: 'leg-1' });

  expect(await screen.findByLabelText('Landings')).toHaveDisplayValue('2');
});

it('deletes an edited leg after a confirmation', async () => {
  const app = await renderStoredLeg();
  await typeText('Remarks', 'Cancelled.');
  await pressButton('Delete leg');
  await pressButton('Delete');

  expect(await app.readLegs()).toEqual([]);
});

it('explains that the leg of a closed trip cannot be edited', async () => {
  await renderTripWithLegs({ legs: [{}], editedLegId: 'leg-1', seed: closeTripFixture });

  expect(await screen.findByText(/is closed. Reopen it to change it./)).toBeVisible();
});
