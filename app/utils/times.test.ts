import { DAY, HOUR } from '@campus/contract';
import { agoLabel, calendarLabel, dayLabel, spanLabel, timeLeftLabel } from './times';

// These run in New York's zone, whose clocks went forward on 14 March 2027 and back on 7 November.
const at = Date.parse;

it('names days by the calendar, also when one has 23 or 25 hours', () => {
  expect(dayLabel('2027-03-15T04:10:00Z', at('2027-03-14T05:10:00Z'))).toBe('Tomorrow');
  expect(dayLabel('2027-03-14T05:10:00Z', at('2027-03-15T04:10:00Z'))).toBe('Yesterday');
  expect(dayLabel('2027-11-08T04:50:00Z', at('2027-11-07T04:10:00Z'))).toBe('Today');
  expect(dayLabel('2027-11-09T17:00:00Z', at('2027-11-07T04:10:00Z'))).toBe('Tue, Nov 9');
});

it('repeats the day only for an event that ends on another', () => {
  const now = at('2027-01-06T17:00:00Z');
  expect(spanLabel('2027-01-07T01:00:00Z', '2027-01-07T04:00:00Z', now)).toBe('Today, 8:00 PM – 11:00 PM');
  expect(spanLabel('2027-01-07T01:00:00Z', '2027-01-07T06:00:00Z', now)).toBe(
    'Today, 8:00 PM – Tomorrow, 1:00 AM',
  );
});

it('leaves a calendar day where it is', () => {
  expect(calendarLabel('2027-06-01')).toBe('Jun 1, 2027');
});

it('rounds ages and deadlines as people do', () => {
  expect(agoLabel(new Date(5000).toISOString(), 0)).toBe('just now');
  expect(agoLabel(new Date(0).toISOString(), 25 * HOUR)).toBe('1 day ago');
  expect([7 * DAY - 1000, 5.5 * HOUR, 1000].map((end) => timeLeftLabel(end, 0))).toEqual([
    '7 days left',
    '5 hours left',
    'Under an hour left',
  ]);
});
