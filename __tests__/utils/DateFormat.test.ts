import { DateFormat } from '../../src/utils/DateFormat';

const dateFormat = new DateFormat(true);

it('gives an end on the same day as a time', () => {
  expect(dateFormat.formatEnd('2099-01-17T11:00-05:00', '2099-01-17T23:30-05:00')).toBe('23:30');
});

it('gives an end after midnight its date', () => {
  expect(dateFormat.formatEnd('2099-01-17T23:30-05:00', '2099-01-18T01:00-05:00')).toBe(
    'Sun, Jan 18, 2099, 01:00',
  );
});
