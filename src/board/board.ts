import { createAtom } from 'mobx';
import type { Data, Plan } from '../data/data';
import type { Mirror } from '../data/mirror';
import { NewerDataError } from '../data/storage.types';
import type { Capabilities, CapabilityName, Device } from '../device/types';
import type { System } from '../device/system/types';
import type { Change } from '../domain/records/tables';
import { words } from '../i18n/en/common';
import { Clock } from './clock';
import { Notices } from './notices';
import { Preferences } from './preferences';
import { Presence } from './presence';

export type { Plan, Writes } from '../data/data';

/** The write did not happen, and the family has been told why or has declined. A form just stays as it is. */
export const NOT_SAVED = { code: 'notSaved' } as const;
export type NotSaved = typeof NOT_SAVED;
export type Outcome<P = never> =
  { ok: true; changes: readonly Change[] } | { ok: false; problem: Exclude<P, void> | NotSaved };

export type StoreClass<S> = new (board: Board) => S;

/** The whole product without its screens. */
export class Board {
  readonly records: Mirror;
  readonly system: System;
  readonly clock: Clock;
  readonly notices = new Notices();
  readonly preferences: Preferences;
  readonly presence: Presence;
  /** Reports each write that storage has refused. */
  readonly failedWrites = createAtom('failed writes');
  private readonly stores = new Map<StoreClass<unknown>, unknown>();
  private readonly reported = new Set<CapabilityName>();
  private readonly cleanUps: (() => void)[] = [];

  constructor(
    readonly data: Data,
    private readonly device: Device,
  ) {
    this.records = data.records;
    this.system = device.system;
    this.clock = new Clock(device.system);
    this.preferences = new Preferences(this);
    this.presence = new Presence(this);
    this.onClose(() => this.clock.stop());
    this.onClose(() => this.notices.clear());
  }

  /** This board's one store for a topic, made on first use so that its code can load with its screen. */
  get<S>(Store: StoreClass<S>): S {
    if (!this.stores.has(Store)) this.stores.set(Store, new Store(this));
    return this.stores.get(Store) as S;
  }

  /** Every command writes through this. It never rejects: a failed write says so on screen and changes nothing. */
  async commit<P = never>(plan: Plan<P>): Promise<Outcome<P>> {
    try {
      return await this.data.commit(plan);
    } catch (error) {
      console.warn('Write failed', error);
      this.notices.warn(error instanceof NewerDataError ? words.newerData : words.notSaved);
      this.failedWrites.reportChanged();
      return { ok: false, problem: NOT_SAVED };
    }
  }

  /** Uses a device capability. If it throws, loading or running, the family is told once and the answer is "failed". */
  async use<K extends CapabilityName, R>(
    name: K,
    job: (capability: Capabilities[K]) => R | Promise<R>,
  ): Promise<R | 'failed'> {
    try {
      const result = await job(await this.capability(name));
      this.reported.delete(name);
      return result;
    } catch (error) {
      console.warn(`The ${name} capability failed`, error);
      if (!this.reported.has(name)) this.notices.warn(words.capabilityFailed[name]);
      this.reported.add(name);
      return 'failed';
    }
  }

  /** A capability with no guard, for callers that word its failures themselves. */
  capability<K extends CapabilityName>(name: K): Promise<Capabilities[K]> {
    return this.device[name]() as Promise<Capabilities[K]>;
  }

  /** Registers the end of a reaction, timer or listener. */
  onClose(cleanUp: () => void): void {
    this.cleanUps.push(cleanUp);
  }

  close(): void {
    this.cleanUps.splice(0).forEach((cleanUp) => cleanUp());
    this.data.close();
  }
}
