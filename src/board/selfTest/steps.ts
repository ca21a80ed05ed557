import { MINUTE_MS } from '../../domain/dates';
import { inZone } from '../../domain/zones';
import { selfTestWords as say } from '../../i18n/en/selfTest';
import type { Board } from '../board';

export type StepName = keyof typeof say.steps;

/** What a step could tell by itself. Only a person can say whether a sound was heard, so most end with a question. */
export type Finding =
  | { readonly state: 'passed' | 'failed'; readonly note?: string }
  | { readonly state: 'asking'; readonly question: string; readonly note?: string };

export const PROBE = 'self-test';
const RINGS_IN_MS = 10_000;
const TOKYO_AHEAD_MINUTES = 9 * 60;

const failed = (note: string): Finding => ({ state: 'failed', note });
const ask = (question: string, note?: string): Finding => ({ state: 'asking', question, note });

/** A step that throws has failed, and its error goes into the report. */
export const STEPS: Record<StepName, (board: Board) => Promise<Finding>> = {
  async storage({ data, system }) {
    const text = `Crème brûlée 🍮 ${system.now()}`;
    await data.commit((writes) => writes.put('binParts', { id: PROBE, text }));
    const [stored] = await data.readCold('binParts', { column: 'id', oneOf: [PROBE] });
    await data.commit((writes) => writes.remove('binParts', PROBE));
    return stored?.text === text ? { state: 'passed' } : failed(say.problems.changed);
  },

  // On a tablet, `Intl` is a thin layer over the system's own calendar code, which differs from one to the next.
  async dates({ system }) {
    const now = Math.floor(system.now() / MINUTE_MS);
    const right = inZone(now, 'UTC', 'Asia/Tokyo') - now === TOKYO_AHEAD_MINUTES;
    return right ? { state: 'passed' } : failed(say.problems.wrongTime);
  },

  async sound(board) {
    const sound = await board.capability('sound');
    if ((await sound.sample()) === 'blocked') return failed(say.problems.blocked);
    return ask(say.questions.sound, (await sound.readiness()) === 'muted' ? say.problems.muted : undefined);
  },

  async notification(board) {
    const notifications = await board.capability('notifications');
    const status = await notifications.request();
    if (status === 'denied' || status === 'unasked') return failed(say.problems.denied);
    if (status === 'unsupported') return failed(say.problems.unsupported);
    await notifications.schedule({
      id: PROBE,
      at: board.system.now() + RINGS_IN_MS,
      title: say.title,
      body: say.sample,
    });
    if (status === 'pageOnly') return ask(say.questions.pageNotification);
    return ask(say.questions.notification, status === 'granted' ? undefined : say.problems[status]);
  },

  async camera(board) {
    await board.capability('camera');
    return ask(say.questions.camera);
  },

  async photos(board) {
    await (await board.capability('photos')).list();
    return ask(say.questions.photos);
  },

  async sharing(board) {
    const outcome = await (await board.capability('share')).text(say.sample);
    return outcome === 'unsupported' ? failed(say.problems.unsupported) : ask(say.questions.sharing);
  },

  async awake(board) {
    if (!board.preferences.settings.keepAwake) return failed(say.problems.awakeOff);
    const outcome = await (await board.capability('screen')).keepAwake(true);
    if (outcome === 'done') return ask(say.questions.awake);
    return failed(outcome === 'refused' ? say.problems.refused : say.problems.unsupported);
  },
};
