import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { Transaction } from '@/database/database';
import { findPilot } from '@/database/people';
import { insertPilotFixture } from '../dev/fixtures';
import { renderApp } from '../test/render-app';
import { fillField, pressButton, typeText } from '../test/user-actions';

function renderPilotEditor(prepare?: (transaction: Transaction) => Promise<void>) {
  return renderApp({
    seed: async (transaction) => {
      const pilotId = await insertPilotFixture(transaction, 'Sam Okafor');
      await prepare?.(transaction);
      return pilotId;
    },
    getRoutes: (pilotId) => [{ name: 'PilotEditor', params: { pilotId } }],
  });
}

function failPilotUpdates(transaction: Transaction) {
  return transaction.runScript(
    "CREATE TRIGGER fail BEFORE UPDATE ON pilots BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END",
  );
}

describe('startup', () => {
  it('asks for an update when the database is from a newer version', async () => {
    await renderApp({ seed: (transaction) => transaction.runScript('PRAGMA user_version = 99') });

    expect(screen.getByText('Update Tailsheet')).toBeVisible();
  });

  it('opens the same records on Try again after the database failed to open', async () => {
    const app = await renderPilotEditor();
    jest.spyOn(app.services.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('I/O error'));
    await app.restart();
    await pressButton('Try again');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sam Okafor');
  });

  it('returns to Trips after a restored screen crashes', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp({ getRoutes: () => [{ name: 'PilotEditor' }] });
    await pressButton('Back to trips');

    expect(await screen.findByRole('heading', { name: 'Trips' })).toBeVisible();
    logError.mockRestore();
  });
});

describe('autosave', () => {
  it('writes a valid form when the app goes to the background', async () => {
    const app = await renderPilotEditor();
    await typeText('Name', 'Lee Brandt');
    const [, listener] = jest.mocked(AppState.addEventListener).mock.calls.at(-1)!;
    act(() => listener('background'));

    expect((await app.read((reader) => findPilot(reader, app.seeded)))?.name).toBe('Lee Brandt');
  });

  it('writes a valid form when the pilot leaves the screen', async () => {
    const app = await renderPilotEditor();
    await typeText('Name', 'Lee Brandt');
    await pressButton('Back');

    expect((await app.read((reader) => findPilot(reader, app.seeded)))?.name).toBe('Lee Brandt');
  });

  it('shows a failed write with the input still on screen', async () => {
    await renderPilotEditor(failPilotUpdates);
    await fillField('Name', 'Lee Brandt');

    expect(await screen.findByText("Couldn't save. Your entry is still here.")).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lee Brandt');
  });

  it('asks before leaving a screen whose write failed', async () => {
    await renderPilotEditor(failPilotUpdates);
    await fillField('Name', 'Lee Brandt');
    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeVisible();
  });

  it('shows a write that fails after the pilot has left', async () => {
    await renderPilotEditor(failPilotUpdates);
    await typeText('Name', 'Lee Brandt');
    await pressButton('Back');

    expect(await screen.findByText("Couldn't save your last entry.")).toBeOnTheScreen();
  });

  it('keeps the stored record when restored input is discarded', async () => {
    const app = await renderPilotEditor();
    await typeText('Name', 'Lee');
    await app.restart();
    await pressButton('Discard');
    await pressButton('Discard entry');

    expect((await app.read((reader) => findPilot(reader, app.seeded)))?.name).toBe('Sam Okafor');
  });
});
