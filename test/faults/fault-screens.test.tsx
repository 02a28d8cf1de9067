import { screen } from '@testing-library/react-native';
import { getDataSetSummary } from '@/database/backup';
import { saveNavigationState } from '@/operations/navigation-state';
import { createBackupFixture, insertRecordsFixture } from '../backup-fixtures';
import { renderApp, type TestRoute } from '../render-app';
import { pressButton } from '../user-actions';
import { FaultInjector } from './fault-injector';

type RecordIds = Awaited<ReturnType<typeof insertRecordsFixture>>;

async function renderFaultyApp(getRoute: (ids: RecordIds) => TestRoute) {
  let injector!: FaultInjector;
  const app = await renderApp({
    configure: (services) => void (injector = new FaultInjector(services)),
    prepare: async (context) => {
      const route = getRoute(await insertRecordsFixture(context));
      await saveNavigationState(context, { routes: [{ name: 'Tabs' }, route] });
    },
  });
  const failCalls = (pattern: RegExp) => injector.start((call) => pattern.test(call));
  return { ...app, injector, failCalls };
}

it('shows a close that fails', async () => {
  const { failCalls } = await renderFaultyApp(({ draftTripId }) => ({
    name: 'CloseTrip',
    params: { tripId: draftTripId },
  }));
  failCalls(/UPDATE trips SET status = 'Closed'/);

  await pressButton(/^Close (trip|with open checklist)$/);

  expect(await screen.findByText("Couldn't save. Your entry is still here.")).toBeOnTheScreen();
});

it('shows a reopen that fails', async () => {
  const { failCalls } = await renderFaultyApp(({ closedTripId }) => ({
    name: 'Trip',
    params: { tripId: closedTripId },
  }));
  failCalls(/COMMIT/);

  await pressButton('Trip actions');
  await pressButton(/^Reopen trip/);
  await pressButton('Reopen trip');

  expect(await screen.findByText("Couldn't reopen the trip.")).toBeOnTheScreen();
});

it('shows a delete that fails', async () => {
  const { failCalls } = await renderFaultyApp(({ draftTripId }) => ({
    name: 'Trip',
    params: { tripId: draftTripId },
  }));
  failCalls(/DELETE FROM trips/);

  await pressButton('Trip actions');
  await pressButton('Delete trip');
  await pressButton('Delete trip');

  expect(await screen.findByText("Couldn't delete the trip.")).toBeOnTheScreen();
});

it('shows a receipt that fails to save', async () => {
  const { failCalls } = await renderFaultyApp(({ expenseId }) => ({
    name: 'ExpenseEditor',
    params: { expenseId, tripId: null },
  }));
  failCalls(/importFile/);

  await pressButton('Add page');

  expect(await screen.findByText("Couldn't save the photo.")).toBeOnTheScreen();
});

it('shows an export that fails, and completes it on Retry', async () => {
  const { failCalls, injector } = await renderFaultyApp(() => ({ name: 'Backup' }));
  failCalls(/createArchive/);
  await pressButton('Export backup');
  await screen.findByText("That didn't finish. Your records are unchanged.");

  injector.stop();
  await pressButton('Retry');

  expect(await screen.findByText(/Backup made/)).toBeOnTheScreen();
});

it('shows a restore whose switch fails, and keeps the current records', async () => {
  const { failCalls, read, services } = await renderFaultyApp(() => ({ name: 'Backup' }));
  services.documentPicker.documentBytes = await createBackupFixture(insertRecordsFixture);
  failCalls(/UPDATE data_sets SET status = 'active'/);

  await pressButton(/Restore from a backup/);
  await pressButton('Restore');
  await screen.findByText("That didn't finish. Your records are unchanged.");

  expect(await read(getDataSetSummary)).toMatchObject({ tripCount: 2 });
});

it('explains a database that fails to open, and opens it on Try again', async () => {
  const { failCalls, injector, restart } = await renderFaultyApp(() => ({ name: 'Backup' }));
  failCalls(/openDatabase records/);
  await restart();
  await screen.findByText("Couldn't open your records");

  injector.stop();
  await pressButton('Try again');

  expect(await screen.findByLabelText('Trips: 2')).toBeOnTheScreen();
});
