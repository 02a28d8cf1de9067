import { fireEvent, screen } from '@testing-library/react-native';
import {
  closeTripFixture,
  insertLegFixture,
  insertPassengerFixture,
} from '../../../../dev/fixtures';
import { renderTripWithLegs } from '../../../../test/render-legs';
import { fillField, pressButton } from '../../../../test/user-actions';

describe('a Draft', () => {
  it('shows an edit after going back', async () => {
    await renderTripWithLegs({ legs: [{}] });
    await pressButton(/^Leg 1 /);
    await fillField('To', 'KEGE');
    await pressButton('Back');

    expect(await screen.findByText('KTEB → KEGE')).toBeVisible();
  });

  it('lists a new leg that was left invalid as Unfinished', async () => {
    await renderTripWithLegs({ legs: [{}] });
    await pressButton('Add leg');
    await fillField('To', 'KV');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'KASE → KV, unfinished' })).toBeVisible();
  });

  it('marks a stored leg that was left invalid as Unfinished', async () => {
    await renderTripWithLegs({ legs: [{}], editedLegId: 'leg-1' });
    await fillField('On', '1330');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Leg 1 .*Unfinished$/ })).toBeVisible();
  });

  it('names the leg that a row overlaps', async () => {
    await renderTripWithLegs({ legs: [{}, {}] });

    expect(await screen.findByRole('button', { name: /^Leg 2 .*Overlaps leg 1$/ })).toBeVisible();
  });

  it('does not stamp Out with the second tap of a double tap on Return leg', async () => {
    const app = await renderTripWithLegs({ legs: [{}] });
    await pressButton('Return leg');
    app.services.clock.now += 300;
    await pressButton('Out now');

    expect((await app.readLegs())[1]).toMatchObject({ outMinutes: null });
  });

  it('adds one return leg on a double tap', async () => {
    const app = await renderTripWithLegs({ legs: [{}] });
    await pressButton('Return leg');
    await pressButton('Return leg');

    expect(await app.readLegs()).toHaveLength(2);
  });

  it('removes a return leg on Undo', async () => {
    const app = await renderTripWithLegs({ legs: [{}] });
    await pressButton('Return leg');
    await pressButton('Undo');

    expect(await app.readLegs()).toHaveLength(1);
  });

  it('moves a leg up', async () => {
    const app = await renderTripWithLegs({ legs: [{}, {}] });
    await pressButton('Reorder legs');
    await pressButton('Move leg 2 up');

    expect(await app.readLegs()).toMatchObject([{ id: 'leg-2' }, { id: 'leg-1' }]);
  });

  it('deletes a leg from its swipe action after a confirmation', async () => {
    const app = await renderTripWithLegs({ legs: [{}] });
    fireEvent.press(await screen.findByLabelText('Delete', { includeHiddenElements: true }));
    await pressButton('Delete');

    expect(await app.readLegs()).toEqual([]);
  });
});

describe('a closed trip', () => {
  it('offers no change to its legs', async () => {
    await renderTripWithLegs({ legs: [{}, {}], seed: closeTripFixture });
    await screen.findByRole('button', { name: /^Leg 1 / });

    expect(screen.queryByRole('button', { name: /Add leg|Return leg|Reorder/ })).toBeNull();
  });

  it('shows the passenger names that a leg had at close', async () => {
    await renderTripWithLegs({
      seed: async (transaction, tripId) => {
        const passengerIds = [await insertPassengerFixture(transaction, 'Dana Whitlock')];
        await insertLegFixture(transaction, { tripId, passengerIds });
        await closeTripFixture(transaction, tripId);
        await transaction.run("UPDATE passengers SET name = 'Dana Renamed'");
      },
    });
    await pressButton(/^Leg 1 /);

    expect(await screen.findByText('Dana Whitlock')).toBeOnTheScreen();
  });
});
