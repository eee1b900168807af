import {execFileSync} from 'node:child_process';

/** Jest's `process.env` is a copy, so only a child process can have another time zone. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    const insights = require('./src/features/insights');
    console.log(JSON.stringify(${expression}));`;
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: {...process.env, TZ: timeZone},
      encoding: 'utf8',
    }),
  );
}

test.each([
  [
    'a 167-hour week',
    'Europe/Madrid',
    '2027-03-28T23:30+02:00',
    '2027-03-22T00:00+01:00',
    '2027-03-29T00:00+02:00',
  ],
  [
    'a 169-hour week',
    'America/New_York',
    '2026-11-01T23:30-05:00',
    '2026-10-26T00:00-04:00',
    '2026-11-02T00:00-05:00',
  ],
  [
    'a clock change at midnight',
    'America/Santiago',
    '2026-09-06T01:00-03:00',
    '2026-08-31T00:00-04:00',
    '2026-09-07T00:00-03:00',
  ],
  [
    'the new year',
    'Asia/Kolkata',
    '2027-01-01T00:10+05:30',
    '2026-12-28T00:00+05:30',
    '2027-01-04T00:00+05:30',
  ],
  [
    'a Monday that is Sunday in UTC',
    'Pacific/Auckland',
    '2027-01-04T00:00+13:00',
    '2027-01-04T00:00+13:00',
    '2027-01-11T00:00+13:00',
  ],
  [
    'a Sunday that is Monday in UTC',
    'America/Los_Angeles',
    '2027-01-03T23:59-08:00',
    '2026-12-28T00:00-08:00',
    '2027-01-04T00:00-08:00',
  ],
])('getWeekRange with %s in %s', (_name, timeZone, time, start, end) => {
  expect(
    evaluateInTimeZone(
      timeZone,
      `insights.getWeekRange(Date.parse('${time}'))`,
    ),
  ).toEqual({startMs: Date.parse(start), endMs: Date.parse(end)});
});

test('every week of a trend starts on Monday at midnight across a clock change', () => {
  const weekStarts = evaluateInTimeZone(
    'Europe/Madrid',
    `insights.createTrend([], Date.parse('2027-04-20T12:00Z'))
      .map(week => new Date(week.weekStartMs).toString().replace(/ .* (\\d\\d:\\d\\d):.*/, ' $1'))`,
  );
  expect(weekStarts).toEqual(Array(10).fill('Mon 00:00'));
});

test('an entered result stays on its day across a clock change', () => {
  const startedAt = evaluateInTimeZone(
    'Europe/Madrid',
    `insights.createEnteredMatch('match-1', {
      draft: {...require('./src/features/players').DEFAULT_MATCH_DRAFT, sport: 'pickleball'},
      sets: [{score: {A: 11, B: 3}}],
      dayMs: Date.parse('2027-03-27T00:00+01:00'),
    }, Date.parse('2027-03-29T00:15+02:00')).startedAt`,
  );
  expect(startedAt).toBe(Date.parse('2027-03-27T00:15+01:00'));
});
