import { statSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../../tests/support/teardown';
import { connect } from './connection';
import { diskScrubber } from './scrub';

afterEach(() => jest.useRealTimers());

test('a large database is rewritten at three in the night, also after a restart', () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T15:00+03:00') });
  const file = path.join(scratchFolder(), 'shop.sqlite');
  const megabytes = () => Math.floor(statSync(file).size / 1e6);
  const log = jest.fn();

  const before = connect(file);
  before.sqlite.exec("INSERT INTO meta VALUES ('erased', hex(zeroblob(17000000))); DELETE FROM meta");
  diskScrubber(before, log)();
  before.sqlite.close();

  const after = connect(file);
  diskScrubber(after, log);
  jest.advanceTimersByTime(12 * 3_600_000 - 1);
  expect(megabytes()).toBe(34);
  jest.advanceTimersByTime(1);
  expect(megabytes()).toBe(0);
  expect(log).not.toHaveBeenCalled();
  after.sqlite.close();
});
