import { look } from './detector';

// Simulated traces, not recordings. Each gives the light in the room at a time; the event happens at t = 0.
const ramp = (t, seconds) => Math.min(Math.max(t / seconds, 0), 1);
const opening = (base, add, swing) => (t) => base + add * ramp(t, swing);
const steady = (base) => () => base;
const warming = (base, seconds) => (_t, age) => base * ramp(age, seconds);
const rising = (rate) => (t) => 10 + Math.max(t, 0) * rate;
const waving = (period) => (t) => 120 + 35 * Math.sin((t * 2 * Math.PI) / period);
const dimming = (base, left) => (t) => (t < 0 ? base : base * left);

const DOORS = {
  'a dark kitchen': (r) => opening(r(2, 15), r(70, 200), r(0.05, 0.5)),
  'a lit kitchen': (r) => opening(r(70, 130), r(50, 110), r(0.05, 0.5)),
};
const QUIET = {
  'sensor noise': (r) => steady(r(2, 200)),
  'case 17: the camera warming up': (r) => warming(r(40, 200), r(0.3, 1.5)),
  sunrise: (r) => rising(r(0.2, 3)),
  clouds: (r) => waving(r(25, 90)),
  flicker: (r) => (t) => 110 + r(-5, 5) - (t > 0 && t % 4 < 0.5 ? 45 : 0),
  'lights going off': (r) => dimming(r(90, 200), r(0.02, 0.2)),
  'a bright slide after a dark one': (r) => opening(6, r(10, 40), 1),
};
const DEFAULTS = { sensitivity: 5, wakesOnChange: false, slideChanging: false };
const TRACES = 300;

/** For each seeded trace, the time of its first trigger. Auto-exposure pulls toward mid-grey, by a gain of up to 2. */
function firstTriggers(trace, autoExposure, slide = false) {
  let state = 2027;
  const r = (low, high) =>
    low + ((state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32) * (high - low);
  return Array.from({ length: TRACES }, () => {
    const light = trace(r);
    const start = -r(6, 10);
    const wanted = (level) => (autoExposure ? Math.min(2, 110 / Math.max(level, 1)) : 1);
    let [watch, gain] = [null, wanted(light(start, 5))];
    for (let t = start; t < 20; t += 0.5) {
      const level = light(t, t - start);
      gain += (wanted(t - start < 2 ? light(t, 5) : level) - gain) * 0.2;
      const cells = Array.from({ length: 16 }, () => Math.min(255, level * (slide ? 1 : gain) + r(-6, 6)));
      const next = look(watch, cells, (t - start) * 1000, { ...DEFAULTS, slideChanging: slide && t >= 0 && t < 2.5 });
      if (next.reading.triggered) return t;
      watch = next.watch;
    }
    return null;
  });
}
const promptShare = (times) => times.filter((t) => t !== null && t >= 0 && t <= 1).length / TRACES;

describe.each([false, true])('simulated, with auto-exposure %s', (autoExposure) => {
  test.each(Object.keys(DOORS))('99% of doors in %s wake it within a second', (name) => {
    expect(promptShare(firstTriggers(DOORS[name], autoExposure))).toBeGreaterThanOrEqual(0.99);
  });
  test.each(Object.keys(QUIET))('%s never wakes it', (name) => {
    expect(firstTriggers(QUIET[name], autoExposure, name.includes('slide')).filter((t) => t !== null)).toEqual([]);
  });
});

test('a fridge light still wakes it during a slide change', () => {
  expect(promptShare(firstTriggers(DOORS['a dark kitchen'], false, true))).toBeGreaterThanOrEqual(0.99);
});

test('“when the view changes” sees a darker, different view, and ignores a uniform change', () => {
  const room = Array.from({ length: 16 }, (_, cell) => 40 + cell * 10);
  const wakes = (cells, wakesOnChange) =>
    look({ startedAt: 0, earlier: [room, room] }, cells, 5000, { ...DEFAULTS, wakesOnChange }).reading.triggered;
  const swung = [...room].reverse().map((cell) => cell * 0.6);
  expect([
    wakes(swung, true),
    wakes(swung, false),
    wakes(
      room.map((cell) => cell * 0.3),
      true,
    ),
  ]).toEqual([true, false, false]);
});
