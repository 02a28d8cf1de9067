import { screen, waitFor } from '@testing-library/react-native';
import { getPhotosByOwner } from '@/database/photos';
import { findSquawk } from '@/database/squawks';
import {
  insertAircraftFixture,
  insertSquawkFixture,
  insertTripFixture,
} from '../../../../dev/fixtures';
import { renderApp } from '../../../../test/render-app';
import { fillField, pressButton, pressRadio, typeText } from '../../../../test/user-actions';

async function renderEditor({ parentId = 'trip', isStored = false } = {}) {
  let photoDirectory = '';
  const app = await renderApp({
    seed: async (transaction) => {
      const aircraftId = await insertAircraftFixture(transaction, { id: 'aircraft' });
      const tripId = await insertTripFixture(transaction, { id: 'trip', aircraftId });
      if (isStored) await insertSquawkFixture(transaction, { id: 'squawk', aircraftId, tripId });
    },
    prepare: async (context) => {
      photoDirectory = context.photoDirectory;
    },
    getRoutes: () => [
      { name: 'TripSquawks', params: { tripId: 'trip' } },
      { name: 'SquawkEditor', params: { squawkId: 'squawk', parentId } },
    ],
  });
  return {
    ...app,
    readSquawk: () => app.read((reader) => findSquawk(reader, 'squawk')),
    listPhotoFiles: () => app.services.files.listPaths(photoDirectory),
  };
}

async function takePhoto() {
  await pressButton('Take photo');
  await pressButton('Use photo');
  await screen.findByRole('button', { name: 'Photo 1' });
}

it('stores a squawk with a suggested system on its trip', async () => {
  const app = await renderEditor();
  await typeText('System', 'hyd');
  await pressButton('Hydraulics');
  await typeText('Description', 'Leak at the left main gear.');
  await pressRadio('Grounding');
  await pressButton('Done');

  expect(await app.readSquawk()).toMatchObject({
    aircraftId: 'aircraft',
    tripId: 'trip',
    system: 'Hydraulics',
    description: 'Leak at the left main gear.',
    severity: 'Grounding',
    status: 'Open',
  });
});

it("stores a squawk from the aircraft's page without a trip", async () => {
  const app = await renderEditor({ parentId: 'aircraft' });
  await fillField('System', 'Cabin');
  await fillField('Description', 'Seat 3 does not recline.');

  expect(await app.readSquawk()).toMatchObject({ aircraftId: 'aircraft', tripId: null });
});

it('shows a field error for a missing description on Done', async () => {
  await renderEditor();
  await typeText('System', 'Cabin');
  await pressButton('Done');

  expect(await screen.findByText('Description is required.')).toBeVisible();
});

it('lists a squawk that has only a photo as unfinished', async () => {
  await renderEditor();
  await takePhoto();
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'New squawk, unfinished' })).toBeVisible();
});

it('deletes the photo rows of a discarded squawk that was never written', async () => {
  const app = await renderEditor();
  await takePhoto();
  await app.restart();
  await pressButton('Discard');
  await pressButton('Discard entry');

  expect(await app.read((reader) => getPhotosByOwner(reader, [{ id: 'squawk' }]))).toEqual({});
});

it('deletes a squawk after a confirmation', async () => {
  const app = await renderEditor({ isStored: true });
  await pressButton('Delete squawk');
  await pressButton('Delete');

  expect(await app.readSquawk()).toBeNull();
});

it("deletes a deleted squawk's photo files", async () => {
  const app = await renderEditor({ isStored: true });
  await takePhoto();
  expect(app.listPhotoFiles()).toHaveLength(2);
  await pressButton('Delete squawk');
  await pressButton('Delete');

  await waitFor(() => expect(app.listPhotoFiles()).toEqual([]));
});
