import { createCrashEntry, formatCrashLog } from './crash-entry';

const HERMES_FRAME = '    at saveLeg (address at /private/var/Tailsheet.app/main.jsbundle:1:48211)';

function createError(message: string, frames = [HERMES_FRAME]) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames].join('\n');
  return error;
}

describe('createCrashEntry', () => {
  it('keeps the class and the frame positions, without the message or file paths', () => {
    expect(createCrashEntry(createError('Bad vendor Signature TEB'), 0, '1.0.0')).toEqual({
      occurredAt: 0,
      appVersion: '1.0.0',
      errorType: 'TypeError',
      frames: ['saveLeg@1:48211'],
    });
  });

  it('drops a message line that has the form of a frame', () => {
    const error = createError('Bad remarks: met pax\n  at Aspen (gate:14:05)');
    expect(createCrashEntry(error, 0, '1.0.0').frames).toEqual(['saveLeg@1:48211']);
  });

  it("keeps a native module's error code", () => {
    const error = Object.assign(createError(''), { code: 'ERR_INTERNAL_SQLITE_ERROR' });
    expect(createCrashEntry(error, 0, '1.0.0').errorType).toBe(
      'TypeError ERR_INTERNAL_SQLITE_ERROR',
    );
  });

  it('drops a name and a code that hold other text', () => {
    const error = Object.assign(createError(''), { name: 'Okafor', code: 'N452TS' });
    expect(createCrashEntry(error, 0, '1.0.0').errorType).toBe('Error');
  });

  it('keeps nothing of a thrown value that is not an Error', () => {
    expect(JSON.stringify(createCrashEntry('N452TS', 0, '1.0.0'))).not.toContain('N452TS');
  });

  it('keeps at most 15 frames', () => {
    const error = createError('', Array(40).fill(HERMES_FRAME));
    expect(createCrashEntry(error, 0, '1.0.0').frames).toHaveLength(15);
  });
});

describe('formatCrashLog', () => {
  it('writes the time, version, type and frames', () => {
    const entry = createCrashEntry(createError(''), Date.parse('2027-01-08T14:05:00Z'), '1.0.0');
    expect(formatCrashLog([entry])).toBe(
      'Jan 8, 2027 14:05Z, Tailsheet 1.0.0\nTypeError\nsaveLeg@1:48211\n',
    );
  });
});
