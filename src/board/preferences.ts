import { computed, makeObservable } from 'mobx';
import { isWithin } from '../domain/dates';
import { SETTINGS_ID, firstSettings, type Settings } from '../domain/records/settings';
import { Wording } from '../i18n/wording';
import type { Board, Outcome } from './board';

export class Preferences {
  constructor(private readonly board: Board) {
    makeObservable<Preferences, 'use24h'>(this, {
      settings: computed,
      isNight: computed,
      use24h: computed,
      wording: computed,
    });
  }

  get settings(): Settings {
    return this.board.records.settings.get(SETTINGS_ID) ?? firstSettings(this.board.system.habits());
  }

  get isNight(): boolean {
    const { themeMode, nightStart, nightEnd } = this.settings;
    return themeMode === 'auto' ? isWithin(this.board.clock.minute, nightStart, nightEnd) : themeMode === 'night';
  }

  get wording(): Wording {
    return new Wording(this.board.system.locale(), this.use24h);
  }

  private get use24h(): boolean {
    return this.settings.use24h;
  }

  change(changes: Partial<Omit<Settings, 'id'>>): Promise<Outcome> {
    return this.board.commit<never>((writes) => writes.put('settings', { ...this.settings, ...changes }));
  }
}
