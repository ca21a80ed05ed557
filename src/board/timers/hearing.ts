import { makeObservable, observableRef, runInAction } from 'mobx';
import type { AlertStatus } from '../../device/notifications/types';
import { timerWords as say } from '../../i18n/en/timers';
import type { Board } from '../board';

export interface Risk {
  readonly code: keyof typeof say.risks;
  /** False for what is always so in a browser, and needs nothing done. */
  readonly urgent: boolean;
  readonly fix?: { readonly label: string; readonly run: () => unknown };
}

/** Whether a timer would be heard, and what to do if not. */
export class Hearing {
  sound: 'ready' | 'blocked' | 'muted' | 'failed' = 'ready';
  alerts: AlertStatus | 'failed' = 'granted';

  constructor(private readonly board: Board) {
    makeObservable(this, { sound: observableRef, alerts: observableRef });
  }

  get risks(): Risk[] {
    return [this.soundRisk(), this.alertRisk()].filter((risk) => risk !== null);
  }

  async check(): Promise<void> {
    const [sound, alerts] = await Promise.all([
      this.board.use('sound', (device) => device.readiness()),
      this.board.use('notifications', (device) => device.status()),
    ]);
    runInAction(() => {
      this.sound = sound;
      this.alerts = alerts;
    });
  }

  /** A timer has been started: the moment at which the system's prompt makes sense. */
  async prepare(): Promise<void> {
    await this.check();
    if (this.alerts === 'unasked' && this.board.system.platform !== 'web') await this.ask();
  }

  async ring(): Promise<void> {
    const played = await this.board.use('sound', (device) => device.ring());
    if (played !== 'played' || this.sound !== 'muted')
      runInAction(() => (this.sound = played === 'played' ? 'ready' : played));
  }

  async testSound(): Promise<void> {
    const { board } = this;
    const played = await board.use('sound', (device) => device.sample());
    if (played === 'played') board.notices.say(say.testSoundPlayed);
    else board.notices.warn(played === 'blocked' ? say.risks.blocked : say.risks.noSound);
    if (played !== 'failed') await this.check();
  }

  private async ask(): Promise<void> {
    await this.board.use('notifications', (device) => device.request());
    await this.check();
  }

  private soundRisk(): Risk | null {
    if (this.sound === 'ready') return null;
    const fix = { label: say.fixes.testSound, run: () => this.testSound() };
    return { code: this.sound === 'failed' ? 'noSound' : this.sound, urgent: true, fix };
  }

  private alertRisk(): Risk | null {
    const { alerts, board } = this;
    const allow = { label: say.fixes.allowAlerts, run: () => this.ask() };
    if (board.system.platform === 'web') {
      const stayAwake = { label: say.fixes.keepAwake, run: () => board.preferences.change({ keepAwake: true }) };
      if (!board.preferences.settings.keepAwake) return { code: 'browser', urgent: true, fix: stayAwake };
      return { code: 'browser', urgent: false, fix: alerts === 'unasked' ? allow : undefined };
    }
    if (alerts === 'granted') return null;
    if (alerts === 'unasked') return { code: alerts, urgent: true, fix: allow };
    if (alerts !== 'denied' && alerts !== 'inexact' && alerts !== 'silent') return { code: 'noAlerts', urgent: true };
    const run = (): unknown => board.use('notifications', (device) => device.openSettings(alerts));
    return { code: alerts, urgent: true, fix: { label: say.fixes.openSettings, run } };
  }
}
