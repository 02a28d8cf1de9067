import { updateSettings } from '@/database/settings';
import { RuleError } from '@/domain/rule-error';
import { openTestContext } from '../../test/test-services';
import { createCrashLogOutgoing, readCrashLog, recordError } from './crash-log';

async function openLoggingContext() {
  const context = await openTestContext();
  await context.database.write((transaction) =>
    updateSettings(transaction, { isCrashLogEnabled: true }),
  );
  return context;
}

describe('recordError', () => {
  it('logs nothing by default', async () => {
    const context = await openTestContext();
    await recordError(context, new Error('Failure'));
    expect(await readCrashLog(context.services)).toEqual([]);
  });

  it('does not log a RuleError', async () => {
    const context = await openLoggingContext();
    await recordError(context, new RuleError('Add a leg first.'));
    expect(await readCrashLog(context.services)).toEqual([]);
  });

  it('logs concurrent errors, newest first', async () => {
    const context = await openLoggingContext();
    await Promise.all([
      recordError(context, new TypeError()),
      recordError(context, new RangeError()),
    ]);
    expect(await readCrashLog(context.services)).toMatchObject([
      { errorType: 'RangeError' },
      { errorType: 'TypeError' },
    ]);
  });

  it('keeps only the latest 50 entries', async () => {
    const context = await openLoggingContext();
    await recordError(context, new RangeError());
    for (let index = 0; index < 50; index += 1) await recordError(context, new TypeError());
    const errorTypes = (await readCrashLog(context.services)).map(({ errorType }) => errorType);
    expect(errorTypes).toEqual(Array(50).fill('TypeError'));
  });

  it('replaces a truncated log', async () => {
    const context = await openLoggingContext();
    await context.services.files.writeText('documents/crash-log.json', '[{"occ');
    await recordError(context, new TypeError());
    expect(await readCrashLog(context.services)).toHaveLength(1);
  });

  it('resolves when the log cannot be written', async () => {
    const context = await openLoggingContext();
    jest.spyOn(context.services.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));
    await expect(recordError(context, new TypeError())).resolves.toBeUndefined();
  });

  it('resolves when the database is closed', async () => {
    const context = await openLoggingContext();
    await context.database.close();
    await expect(recordError(context, new TypeError())).resolves.toBeUndefined();
  });
});

describe('createCrashLogOutgoing', () => {
  it('attaches the log without the error message', async () => {
    const context = await openLoggingContext();
    await recordError(context, new TypeError('Bad registration N452TS'));
    const { files } = await createCrashLogOutgoing(context.services);
    const text = await context.services.files.readText(files[0]!.path);
    expect(text).toContain('TypeError');
    expect(text).not.toContain('N452TS');
  });
});
