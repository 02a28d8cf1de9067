import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDataSetSummary } from '@/database/backup';
import { insertAircraftFixture } from '../../../../dev/fixtures';
import { createBackupFixture, insertRecordsFixture } from '../../../../test/backup-fixtures';
import { renderApp, settleApp } from '../../../../test/render-app';
import { pressButton, pressTab, typeText } from '../../../../test/user-actions';

function renderWithRecords() {
  return renderApp({ prepare: insertRecordsFixture, getRoutes: () => [{ name: 'Backup' }] });
}

/** The device has one aircraft and no trips. The picker returns a backup with two trips. */
async function renderWithBackupFile() {
  const bytes = await createBackupFixture();
  return renderApp({
    configure: ({ documentPicker }) => void (documentPicker.documentBytes = bytes),
    seed: (transaction) => insertAircraftFixture(transaction, { registration: 'N100AB' }),
    getRoutes: () => [{ name: 'Backup' }],
  });
}

async function restorePickedBackup() {
  await pressButton(/Restore from a backup/);
  await pressButton('Restore');
  await screen.findByText('Backup restored');
}

async function openBackupScreen() {
  await pressTab(/Settings/);
  await pressButton(/Backup and restore/);
}

describe('export', () => {
  it('offers one dated zip file to the share sheet after a double tap', async () => {
    const { services } = await renderWithRecords();
    const button = await screen.findByRole('button', { name: 'Export backup' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Backup made · 1 MB');

    expect(services.messaging.messages).toMatchObject([
      { files: [{ name: 'Tailsheet-backup-2027-01-10.zip', mimeType: 'application/zip' }] },
    ]);
  });

  it('does not claim that the file was saved', async () => {
    await renderWithRecords();

    await pressButton('Export backup');

    expect(await screen.findByText(/can't see where it went/)).toBeOnTheScreen();
    expect(screen.queryByText(/saved/i)).toBeNull();
  });

  it('shows the date of the last backup in Settings', async () => {
    await renderApp({ prepare: insertRecordsFixture });
    await openBackupScreen();

    await pressButton('Export backup');
    await screen.findByText(/Backup made/);
    await pressButton('Back');

    expect(await screen.findByText('Last made Jan 10, 2027')).toBeOnTheScreen();
  });

  it('shares nothing after Cancel', async () => {
    const { services } = await renderWithRecords();
    let resumeExport = (): void => undefined;
    jest
      .spyOn(services.files, 'getFreeByteCount')
      .mockImplementationOnce(() => new Promise((resolve) => (resumeExport = () => resolve(64e9))));
    await pressButton('Export backup');
    await screen.findByRole('progressbar', { name: 'Making your backup' });

    await pressButton('Cancel');
    act(() => resumeExport());
    await screen.findByRole('button', { name: 'Export backup', busy: false });

    expect(services.messaging.messages).toEqual([]);
  });

  it('names too little storage as the cause', async () => {
    const { services } = await renderWithRecords();
    services.files.freeByteCount = 0;

    await pressButton('Export backup');

    expect(await screen.findByText(/out of storage. Free up 21 MB/)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('is reachable from the empty Trips tab of a fresh install', async () => {
    const bytes = await createBackupFixture();
    await renderApp({
      configure: ({ documentPicker }) => void (documentPicker.documentBytes = bytes),
    });

    await pressButton('Restore from a backup');
    await pressButton('Choose backup file');
    await pressButton('Restore');

    expect(await screen.findByText(/2027-002/)).toBeOnTheScreen();
  });

  it('compares the backup with the records that it replaces', async () => {
    await renderWithBackupFile();

    await pressButton(/Restore from a backup/);

    expect(await screen.findByLabelText('Trips: now 0, backup 2')).toBeOnTheScreen();
  });

  it('keeps the current records on Cancel', async () => {
    const { read } = await renderWithBackupFile();
    await pressButton(/Restore from a backup/);
    await screen.findByText('Restore this backup?');

    await pressButton('Cancel');

    expect(await read(getDataSetSummary)).toMatchObject({ tripCount: 0 });
  });

  it('names a truncated file as the cause', async () => {
    const { services } = await renderWithBackupFile();
    services.documentPicker.documentBytes = services.documentPicker.documentBytes!.slice(0, 900);

    await pressButton(/Restore from a backup/);

    expect(await screen.findByText(/This file is incomplete/)).toBeOnTheScreen();
  });

  it('deletes the staged records when the app is ended before the answer', async () => {
    const { services, restart } = await renderWithBackupFile();
    await pressButton(/Restore from a backup/);
    await screen.findByText('Restore this backup?');

    await restart();
    await settleApp();

    expect(services.sqlite.listNames()).toEqual(['catalog.db', 'records-initial.db']);
  });
});

describe('replaced records', () => {
  it('brings them back with Undo restore', async () => {
    const { read } = await renderWithBackupFile();
    await restorePickedBackup();
    await openBackupScreen();

    await pressButton(/^Undo restore/);
    await pressButton('Switch records');
    await screen.findByText('Your earlier records are back');

    expect(await read(getDataSetSummary)).toMatchObject({ tripCount: 0, aircraftCount: 1 });
  });

  it('deletes them after a typed confirmation', async () => {
    const { services } = await renderWithBackupFile();
    await restorePickedBackup();
    await openBackupScreen();

    await pressButton(/^Delete records set aside/);
    await typeText('Type DELETE to confirm', 'delete');
    await pressButton('Delete records');
    await screen.findByText('Set-aside records deleted');

    expect(services.sqlite.listNames()).not.toContain('records-initial.db');
  });
});
