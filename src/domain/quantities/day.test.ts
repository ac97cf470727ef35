import { execFileSync } from 'node:child_process';

const SCRIPT = `
  const { dayEitherSide, dayOf, startOfDay } = require('./src/domain/quantities/day');
  const { formatDay } = require('./src/domain/quantities/format');
  console.log(JSON.stringify(['2023-12-31', '2024-01-01', '2024-03-10', '2024-09-08'].map((day) => {
    const [from, to] = dayEitherSide(day);
    return [dayOf(startOfDay(day)), formatDay(day), dayOf(from), dayOf(to - 1)];
  })));`;

// A process has one time zone. Santiago skips midnight on 8 September 2024.
test.each(['Pacific/Kiritimati', 'America/Los_Angeles', 'America/Santiago'])(
  'a day stays itself in %s',
  (TZ) => {
    const printed = execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', SCRIPT], {
      env: { ...process.env, TZ },
    });
    expect(JSON.parse(printed)).toEqual([
      ['2023-12-31', '31 Dec 2023', '2023-12-30', '2024-01-01'],
      ['2024-01-01', '1 Jan 2024', '2023-12-31', '2024-01-02'],
      ['2024-03-10', '10 Mar 2024', '2024-03-09', '2024-03-11'],
      ['2024-09-08', '8 Sep 2024', '2024-09-07', '2024-09-09'],
    ]);
  },
);
