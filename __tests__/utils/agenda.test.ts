import { buildAgenda } from '../../src/utils/agenda';

// The tests run in America/New_York, where clocks change on March 10 and November 3, 2030.
const OVERNIGHT = ['2030-01-18T23:00-05:00', '2030-01-19T02:00-05:00'];

function listHeadings(now, ...times) {
  const events = times.map(([startsAt, endsAt]) => ({ startsAt, endsAt }));
  return buildAgenda(events, Date.parse(now)).map(item => item.isFirstOfDay && item.day);
}

it("lists a 23:30 event under the phone's day, not the UTC day", () => {
  const lateEvent = ['2030-01-19T04:30Z', '2030-01-19T04:55Z'];

  expect(listHeadings('2030-01-18T09:00-05:00', lateEvent)).toEqual(['2030-01-18']);
});

it('lists an event over midnight once, under the day it starts', () => {
  expect(listHeadings('2030-01-18T09:00-05:00', OVERNIGHT)).toEqual(['2030-01-18']);
});

it('moves an event over midnight to the new day while it runs', () => {
  expect(listHeadings('2030-01-19T00:30-05:00', OVERNIGHT)).toEqual(['2030-01-19']);
});

it('drops a cached event that ended before today', () => {
  expect(listHeadings('2030-01-20T09:00-05:00', OVERNIGHT)).toEqual([]);
});

it('starts a new day after the 23 hours of a spring clock change', () => {
  const headings = listHeadings(
    '2030-03-10T12:00-04:00',
    ['2030-03-10T00:30-05:00', '2030-03-10T01:00-05:00'],
    ['2030-03-11T00:15-04:00', '2030-03-11T01:00-04:00'],
  );

  expect(headings).toEqual(['2030-03-10', '2030-03-11']);
});

it('keeps the 25 hours of an autumn clock change under one heading', () => {
  const headings = listHeadings(
    '2030-11-03T12:00-05:00',
    ['2030-11-03T00:10-04:00', '2030-11-03T00:40-04:00'],
    ['2030-11-03T23:30-05:00', '2030-11-03T23:55-05:00'],
  );

  expect(headings).toEqual(['2030-11-03', false]);
});
