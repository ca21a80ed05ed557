import { aRecord } from './records';

let order = 0;

/** A timer that was started at `now`. */
export const aTimer = (seconds, fields = {}, now = '2027-03-10T12:00:00Z') =>
  aRecord('timers', {
    durationSec: seconds,
    remainingSec: seconds,
    endsAt: Date.parse(now) + seconds * 1000,
    state: 'running',
    createdAt: order++,
    ...fields,
  });
