import { dateAndTime, longDate } from './dates';

const plain = (text) => text.replace(/\s/g, ' ');

test.each([
  ['en', '4 January 2027', '4 Jan 2027, 00:05'],
  ['ru', '4 января 2027 г.', '4 янв. 2027 г., 00:05'],
])('dates in %s', (language, day, moment) => {
  expect(plain(longDate('2027-01-04', language))).toBe(day);
  expect(plain(dateAndTime(new Date(2027, 0, 4, 0, 5).toISOString(), language))).toBe(moment);
});
