import { screen, waitFor } from '@testing-library/react-native';
import { updateSettings } from '@/database/settings';
import { readCrashLog, recordError } from '@/operations/crash-log';
import { renderApp } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';

function renderCrashLog(error?: Error) {
  return renderApp({
    seed: (transaction) => updateSettings(transaction, { isCrashLogEnabled: true }),
    prepare: async (context) => error && recordError(context, error),
    getRoutes: () => [{ name: 'CrashLog' }],
  });
}

it('offers to turn crash reports on, since they are off by default', async () => {
  await renderApp({ getRoutes: () => [{ name: 'CrashLog' }] });
  await pressButton('Turn on');
  expect(await screen.findByText('No errors logged')).toBeOnTheScreen();
});

it('lists a logged error', async () => {
  await renderCrashLog(new RangeError('Failure'));
  expect(await screen.findByText('RangeError')).toBeOnTheScreen();
});

it('sends the log as an attachment', async () => {
  const { services } = await renderCrashLog(new RangeError('Failure'));
  await pressButton('Send by e-mail');
  await waitFor(() =>
    expect(services.messaging.messages).toMatchObject([{ files: [{ mimeType: 'text/plain' }] }]),
  );
});

it('clears the log after a confirmation', async () => {
  await renderCrashLog(new RangeError('Failure'));
  await pressButton('Clear');
  await pressButton('Clear log');
  expect(await screen.findByText('No errors logged')).toBeOnTheScreen();
});

it("logs an uncaught error and then calls React Native's handler", async () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  const fatalHandler = jest.fn();
  ErrorUtils.setGlobalHandler(fatalHandler);
  const { services } = await renderCrashLog();
  const error = new TypeError('Failure');

  ErrorUtils.getGlobalHandler()(error, true);

  await waitFor(() => expect(fatalHandler).toHaveBeenCalledWith(error, true));
  expect(await readCrashLog(services)).toMatchObject([{ errorType: 'TypeError' }]);
  screen.unmount();
  ErrorUtils.setGlobalHandler(originalHandler);
});

it('opens the Trips tab at the launch after a fatal error', async () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  const fatalHandler = jest.fn();
  ErrorUtils.setGlobalHandler(fatalHandler);
  const { restart } = await renderCrashLog();
  ErrorUtils.getGlobalHandler()(new TypeError('Failure'), true);
  await waitFor(() => expect(fatalHandler).toHaveBeenCalled());

  await restart();

  expect(await screen.findByText('No trip sheets yet')).toBeOnTheScreen();
  screen.unmount();
  ErrorUtils.setGlobalHandler(originalHandler);
});
