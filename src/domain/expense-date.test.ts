import { execFileSync } from 'node:child_process';

// Jest cannot change its time zone while it runs, so each zone gets a process of its own.
const SCRIPT = `
  const { formatDate, getLocalDate } = require('./src/domain/dates.ts');
  const localEvening = new Date(2027, 1, 17, 23, 30).getTime();
  const localMorning = new Date(2027, 1, 17, 0, 30).getTime();
  console.log([localEvening, localMorning].map((now) => formatDate(getLocalDate(now))).join('|'));
`;

it.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'dates and shows an expense of February 17 as February 17 in %s',
  (zone) => {
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
      env: { ...process.env, TZ: zone },
      encoding: 'utf8',
    });

    expect(output.trim()).toBe('Feb 17, 2027|Feb 17, 2027');
  },
);
