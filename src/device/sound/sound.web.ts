import alarmAddress from '../../../assets/sounds/alarm.wav';
import chimeAddress from '../../../assets/sounds/chime.wav';
import type { Played, Sound } from './types';

/** An audio element, unlike Web Audio, sounds in an iPad's silent mode. */
class Player {
  readonly element = new Audio();
  private loading: Promise<void> | null = null;

  constructor(private readonly address: string) {}

  /** Held as a blob, so that ringing needs no server, and Safari asks the service worker for no byte ranges. */
  load(): Promise<void> {
    return (this.loading ??= this.fetch().catch((error: unknown) => {
      this.loading = null;
      throw error;
    }));
  }

  async play(loop: boolean): Promise<Played> {
    this.element.loop = loop;
    if (this.element.paused) this.element.currentTime = 0;
    try {
      await this.element.play();
    } catch (error) {
      const { name } = error as DOMException;
      if (name === 'NotAllowedError') return 'blocked';
      // Silenced before it began.
      if (name !== 'AbortError') throw error;
    }
    return 'played';
  }

  /** Safari lets an element play later only if it was told to play during a tap. */
  unlock(): void {
    if (!this.element.paused) return;
    this.element.play().catch(() => {});
    this.element.pause();
  }

  private async fetch(): Promise<void> {
    const response = await fetch(this.address);
    if (!response.ok) throw new Error(`Cannot load ${this.address}`);
    this.element.src = URL.createObjectURL(await response.blob());
  }
}

const alarm = new Player(alarmAddress);
const chime = new Player(chimeAddress);
let tapped = false;
let ringing = false;
const waiting: (() => void)[] = [];

function onTap(): void {
  if (!tapped) [alarm, chime].forEach((player) => player.unlock());
  tapped = true;
  waiting.splice(0).forEach((resume) => resume());
  if (ringing && alarm.element.paused) alarm.play(true).catch(() => {});
}
document.addEventListener('click', onTap, true);
document.addEventListener('keydown', (event) => (event.key === 'Enter' || event.key === ' ') && onTap(), true);

export const sound: Sound = {
  chime: () => chime.load().then(() => chime.play(false)),
  sample: () => alarm.load().then(() => alarm.play(ringing)),

  async ring() {
    ringing = true;
    await alarm.load();
    return ringing ? alarm.play(true) : 'played';
  },

  async silence() {
    ringing = false;
    alarm.element.pause();
  },

  async readiness() {
    await alarm.load();
    return tapped ? 'ready' : 'blocked';
  },

  unblocked: () => new Promise((resolve) => waiting.push(resolve)),
};
