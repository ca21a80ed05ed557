import { seed, testBoard } from '../../../test/board';
import { aTimer } from '../../../test/timers';
import { secondsLeft } from '../../domain/timers';
import { TimerControls } from './controls';
import { startTimersEffects } from './effects';
import { Hearing } from './hearing';
import { Timers } from './timers';

const HOUR = 3_600_000;

async function pass(ms = 0) {
  await jest.advanceTimersByTimeAsync(ms);
  for (let round = 0; round < 6; round++) {
    await new Promise((turned) => setImmediate(turned));
    await jest.advanceTimersByTimeAsync(0);
  }
}

/** Moves the wall clock alone, as setting it does, and as sleep appears to. */
const moveClock = (ms) => jest.setSystemTime(Date.now() + ms);

async function run(context) {
  const { board, fakes } = context;
  startTimersEffects(board);
  await pass();
  const timers = board.get(Timers);
  const controls = board.get(TimerControls);
  return {
    ...context,
    timers,
    controls,
    sound: fakes.sound.state,
    alerts: () => [...fakes.notifications.state.alerts.values()].map(({ at }) => (at - Date.now()) / 1000),
    left: () => timers.all.map((timer) => secondsLeft(timer, Date.now())),
    async start(seconds, label) {
      await controls.start(seconds, label);
      await pass();
      return timers.all.at(-1).id;
    },
    restart: async (whileClosed = () => {}) => {
      const next = await context.restart();
      whileClosed();
      return run(next);
    },
  };
}

const kitchen = async (options) => run(await testBoard(options));

test('a timer rings on the millisecond, between the clock’s ticks, until it is dismissed', async () => {
  const { start, sound, controls, board } = await kitchen({ now: '2027-03-10T12:00:00.400Z' });
  const id = await start(60);
  await pass(59_999);
  expect(sound.ringing).toBe(false);
  await pass(1);
  expect(sound.ringing).toBe(true);
  expect(board.records.timers.get(id).state).toBe('ringing');
  await controls.dismiss(id);
  await pass();
  expect(sound.ringing).toBe(false);
  expect(board.records.timers.all).toEqual([]);
});

test('the notification follows a pause, a resume, an extra minute, a cancellation and its Undo', async () => {
  const { start, controls, alerts, left, board } = await kitchen();
  const id = await start(300);
  const after = async (command, ms = 0) => {
    await command;
    await pass(ms);
    return [left(), alerts()];
  };
  expect(await after(null, 100_000)).toEqual([[200], [200]]);
  expect(await after(controls.pause(id), HOUR)).toEqual([[200], []]);
  expect(await after(controls.addMinute(id))).toEqual([[260], []]);
  expect(await after(controls.resume(id), 10_000)).toEqual([[250], [250]]);
  expect(await after(controls.addMinute(id))).toEqual([[310], [310]]);
  expect(await after(controls.cancel(id))).toEqual([[], []]);
  expect(await after(board.notices.notice.action.run())).toEqual([[310], [310]]);
});

test('a restart keeps timers, and clears only their own stale notifications', async () => {
  const first = await kitchen();
  const id = await first.start(300);
  const { alerts } = first.fakes.notifications.state;
  alerts.set('timer-gone', {}).set('self-test', {});
  const second = await first.restart(() => moveClock(100_000));
  expect(second.left()).toEqual([200]);
  expect([...alerts.keys()].sort()).toEqual(['self-test', `timer-${id}`]);
});

test('limits: three timers however quick the taps, 35,999 seconds and 30 characters', async () => {
  const { controls, timers } = await kitchen();
  const code = async (command) => (await command).problem?.code;
  expect(await code(controls.start(0))).toBe('noTime');
  expect(await code(controls.start(36_000))).toBe('tooMuchTime');
  expect(await code(controls.start(60, 'x'.repeat(31)))).toBe('longLabel');
  const taps = [35_999, 60, 60, 60].map((seconds) => code(controls.start(seconds, '👨‍👩‍👧'.repeat(30))));
  await pass(10);
  expect(await Promise.all(taps)).toEqual([undefined, undefined, undefined, 'tooMany']);
  expect(await code(controls.addMinute(timers.all[0].id))).toBe('tooMuchTime');
});

test('restored records in any state can be resumed or dismissed', async () => {
  const { board, controls, timers, left } = await kitchen();
  await seed(board, { timers: ['idle', 'running', 'ringing'].map((state) => aTimer(90, { state, endsAt: null })) });
  for (const { id } of timers.all) {
    await controls.resume(id);
    await controls.dismiss(id);
  }
  await pass(30_000);
  expect(left()).toEqual([60, 60]);
});

test('a ringing timer ends the slide show and keeps it away', async () => {
  const { board, start } = await kitchen();
  board.presence.start();
  await start(600);
  await pass(599_000);
  expect(board.presence.idle).toBe(true);
  await pass(1000);
  expect(board.presence.idle).toBe(false);
  await pass(HOUR);
  expect(board.presence.idle).toBe(false);
});

test('nothing ticks each second while no timer runs', async () => {
  const { system, start, controls } = await kitchen();
  await controls.pause(await start(60));
  await pass(2000);
  const ticks = jest.spyOn(system, 'zone');
  await pass(5 * 60_000);
  expect(ticks).toHaveBeenCalledTimes(5);
});

describe('failing storage', () => {
  test('a timer rings, snoozes and is dismissed, and the record goes once there is room', async () => {
    const { board, start, sound, controls, timers } = await kitchen();
    const id = await start(60);
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const full = jest.spyOn(board.data, 'commit').mockRejectedValue(new Error('disk full'));
    for (const answer of ['snooze', 'dismiss']) {
      await pass(60_000);
      expect(sound.ringing).toBe(true);
      await controls[answer](id);
      await pass();
      expect(sound.ringing).toBe(false);
    }
    expect(timers.all).toEqual([]);
    full.mockRestore();
    await pass(60_000);
    expect(board.records.timers.all).toEqual([]);
    expect(timers.unsaved.size).toBe(0);
  });

  test('a write that hangs does not keep the alarm going, nor bring it back when it ends', async () => {
    const { board, start, sound, controls, timers } = await kitchen();
    const id = await start(60);
    let release;
    void board.data.commit(() => new Promise((resolve) => (release = resolve)));
    await pass(60_000);
    void controls.dismiss(id);
    await pass(250);
    expect(sound.ringing).toBe(false);
    release();
    await pass(1000);
    expect([timers.all, board.records.timers.all, sound.rings]).toEqual([[], [], 1]);
  });
});

describe('the clock jumps', () => {
  test.each([
    ['android', -HOUR],
    ['android', HOUR],
    ['ios', -400 * 24 * HOUR],
    ['web', -HOUR],
  ])('on %s, by %d ms on screen: a timer keeps its length', async (platform, jump) => {
    const { start, left, alerts, sound, board } = await kitchen({ platform });
    await start(300);
    await pass(100_000);
    moveClock(jump);
    await pass(1000);
    expect([left(), alerts()]).toEqual([[199], [199]]);
    expect(board.records.timers.all[0].endsAt).toBe(Date.now() + 199_000);
    await pass(198_000);
    expect(sound.ringing).toBe(false);
    await pass(1000);
    expect(sound.ringing).toBe(true);
  });

  test('a browser cannot tell a jump forwards from sleep, so it rings', async () => {
    const { start, sound } = await kitchen({ platform: 'web' });
    await start(300);
    moveClock(HOUR);
    await pass(1000);
    expect(sound.ringing).toBe(true);
  });

  test('a tablet that wakes after a week rings, and has the right date and theme', async () => {
    const { start, sound, system, board } = await kitchen();
    await start(300);
    system.setForeground(false);
    moveClock(7 * 24 * HOUR + 10 * HOUR);
    system.setForeground(true);
    await pass();
    expect([sound.ringing, board.clock.today, board.preferences.isNight]).toEqual([true, '2027-03-17', true]);
  });

  test('a clock put back while the app is closed adds no more than the timer’s length', async () => {
    const first = await kitchen();
    await first.start(300);
    expect((await first.restart(() => moveClock(-24 * HOUR))).left()).toEqual([300]);
  });

  test('a timer that another tab has already corrected is not corrected twice', async () => {
    const { start, board, left } = await kitchen({ platform: 'web' });
    const timer = board.records.timers.get(await start(300));
    moveClock(-60_000);
    await seed(board, { timers: [{ ...timer, endsAt: timer.endsAt - 60_000 }] });
    await pass(1000);
    expect(left()).toEqual([299]);
  });

  test('daylight saving and a new zone leave a timer alone, and its notification is made again', async () => {
    const { start, left, system, board, fakes } = await kitchen({ now: '2027-03-28T00:58:00Z' });
    await start(300);
    await pass(180_000);
    expect([board.clock.minute, left()]).toEqual(['02:01', [120]]);
    const schedule = jest.spyOn(fakes.notifications, 'schedule');
    system.state.zone = 'America/New_York';
    await pass(1000);
    expect([board.clock.today, board.clock.minute, left()]).toEqual(['2027-03-27', '21:01', [119]]);
    expect(schedule).toHaveBeenCalledTimes(1);
  });
});

describe('being heard', () => {
  test('the system asks for permission at the first timer, and the notification is then made again', async () => {
    const { start, fakes, board } = await kitchen();
    fakes.notifications.state.status = 'unasked';
    const schedule = jest.spyOn(fakes.notifications, 'schedule');
    const request = jest.spyOn(fakes.notifications, 'request');
    await start(60);
    expect(schedule.mock.invocationCallOrder.at(-1)).toBeGreaterThan(request.mock.invocationCallOrder[0]);
    await start(60);
    expect(request).toHaveBeenCalledTimes(1);
    expect(board.get(Hearing).risks).toEqual([]);
  });

  test('a reloaded browser asks for a tap until it gets one', async () => {
    const first = await kitchen({ platform: 'web' });
    await first.start(60);
    const { timers, fakes } = await first.restart(() => (first.sound.readiness = 'blocked'));
    expect(timers.needsTap).toBe(true);
    fakes.sound.tap();
    await pass();
    expect(timers.needsTap).toBe(false);
  });
});
