import { buildLeg } from '../../test/leg-builder';
import { applyStamp, findActiveLeg, revertStamp } from './leg-stamp';

const airborneLeg = buildLeg({ outMinutes: 1328, offMinutes: 1340 });
const landedLeg = buildLeg({ outMinutes: 830, offMinutes: 840, onMinutes: 930 });
const completeLeg = { ...landedLeg, inMinutes: 938 };

function parseUtc(text: string): number {
  return Date.parse(`2027-${text}Z`);
}

describe('findActiveLeg', () => {
  it('offers Out on the first leg without times, whatever its date', () => {
    const legs = [completeLeg, buildLeg(), buildLeg()];
    expect(findActiveLeg(legs, parseUtc('01-20T12:00'))).toMatchObject({
      legNumber: 2,
      nextKey: 'outMinutes',
    });
  });

  it('counts the minutes since Off across midnight', () => {
    expect(findActiveLeg([airborneLeg, buildLeg()], parseUtc('01-09T00:02'))).toMatchObject({
      legNumber: 1,
      nextKey: 'onMinutes',
      elapsedMinutes: 102,
    });
  });

  it('offers In during the taxi-in', () => {
    expect(findActiveLeg([landedLeg], parseUtc('01-08T15:38'))?.nextKey).toBe('inMinutes');
  });

  it('returns null when every leg is complete', () => {
    expect(findActiveLeg([completeLeg], parseUtc('01-08T15:39'))).toBeNull();
  });

  it('returns null for a leg that landed over two hours ago without In', () => {
    expect(findActiveLeg([landedLeg], parseUtc('01-08T17:31'))).toBeNull();
  });

  it('returns null for a leg typed with Off and On only', () => {
    const leg = buildLeg({ offMinutes: 840, onMinutes: 930 });
    expect(findActiveLeg([leg], parseUtc('01-08T15:35'))).toBeNull();
  });

  it('ignores an incomplete leg before a complete one', () => {
    expect(findActiveLeg([airborneLeg, completeLeg], parseUtc('01-08T23:00'))).toBeNull();
  });

  it('moves on from a leg that began over 24 hours ago', () => {
    expect(findActiveLeg([airborneLeg, buildLeg()], parseUtc('01-10T12:00'))?.legNumber).toBe(2);
  });
});

describe('applyStamp', () => {
  it('sets the UTC date with the first stamp and drops the seconds', () => {
    expect(applyStamp(buildLeg(), 'outMinutes', parseUtc('01-12T02:30:59'))).toMatchObject({
      date: '2027-01-12',
      outMinutes: 150,
    });
  });

  it('crosses midnight and keeps the date', () => {
    expect(applyStamp(airborneLeg, 'onMinutes', parseUtc('01-09T03:05'))).toMatchObject({
      date: '2027-01-08',
      onMinutes: 1625,
    });
  });

  it('stamps the UTC time inside a daylight saving gap', () => {
    const leg = buildLeg({ date: '2027-03-13', outMinutes: 1400 });
    expect(applyStamp(leg, 'offMinutes', parseUtc('03-14T02:30')).offMinutes).toBe(1590);
  });

  it('accepts In in the same minute as On', () => {
    expect(applyStamp(landedLeg, 'inMinutes', parseUtc('01-08T15:30:40')).inMinutes).toBe(930);
  });

  it('rejects On in the same minute as Off', () => {
    expect(() => applyStamp(airborneLeg, 'onMinutes', parseUtc('01-08T22:20:40'))).toThrow(
      'On was not logged: it is 22:20Z now, which is not after Off (22:20Z).',
    );
  });

  it('names the date of a previous time that is in the future', () => {
    expect(() => applyStamp(airborneLeg, 'onMinutes', parseUtc('01-07T23:00'))).toThrow(
      'Off (Jan 8, 2027 22:20Z)',
    );
  });

  it('accepts a stamp exactly 24 hours after Out', () => {
    expect(applyStamp(airborneLeg, 'onMinutes', parseUtc('01-09T22:08')).onMinutes).toBe(2768);
  });

  it('rejects a stamp more than 24 hours after Out', () => {
    expect(() => applyStamp(airborneLeg, 'onMinutes', parseUtc('01-09T22:09'))).toThrow(
      'Out (Jan 8, 2027 22:08Z) is over 24 hours ago.',
    );
  });

  it('never overwrites a time', () => {
    expect(() => applyStamp(airborneLeg, 'offMinutes', parseUtc('01-08T22:30'))).toThrow(
      "this leg's times have changed",
    );
  });
});

describe('revertStamp', () => {
  const previousLeg = buildLeg();
  const stampedLeg = buildLeg({ date: '2027-01-12', outMinutes: 150 });
  const stamp = { key: 'outMinutes', previousLeg, stampedLeg } as const;

  it('restores the date and keeps other edits', () => {
    expect(revertStamp({ ...stampedLeg, remarks: 'De-iced.' }, stamp)).toMatchObject({
      date: '2027-01-08',
      outMinutes: null,
      remarks: 'De-iced.',
    });
  });

  it('rejects an undo after a later time was set', () => {
    expect(() => revertStamp({ ...stampedLeg, offMinutes: 160 }, stamp)).toThrow("Couldn't undo");
  });
});
