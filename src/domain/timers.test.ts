import { aTimer } from '../../test/timers';
import { timerName } from '../i18n/en/timerTile';
import { secondsLeft, timerDigits, typedSeconds } from './timers';

test.each([
  ['45', 45, '0:45', '45-second timer'],
  ['130', 90, '1:30', '1:30 timer'],
  ['9000', 5400, '1:30:00', '90-minute timer'],
  ['20000', 7200, '2:00:00', '2-hour timer'],
  ['95959', 35_999, '9:59:59', '9:59:59 timer'],
])('the keys %s make %d seconds, shown as %s', (keys, seconds, digits, name) => {
  expect([typedSeconds(keys), timerDigits(seconds), timerName(aTimer(seconds))]).toEqual([seconds, digits, name]);
});

test('zero shows only once the time is up', () => {
  const timer = aTimer(60);
  expect([-1, 0, 5000].map((ms) => secondsLeft(timer, timer.endsAt + ms))).toEqual([1, 0, 0]);
});
