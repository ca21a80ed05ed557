import type { Camera } from './camera/types';
import type { Files } from './files/types';
import type { Notifications } from './notifications/types';
import type { Photos } from './photos/types';
import type { Screen } from './screen/types';
import type { Share } from './share/types';
import type { Snapshots } from './snapshots/types';
import type { Sound } from './sound/types';
import type { System } from './system/types';

export interface Capabilities {
  camera: Camera;
  files: Files;
  notifications: Notifications;
  photos: Photos;
  screen: Screen;
  share: Share;
  snapshots: Snapshots;
  sound: Sound;
}

export type CapabilityName = keyof Capabilities;

/** Each capability loads on first use, so that it costs nothing at start-up and a broken one fails alone. */
export type Device = { readonly system: System } & { readonly [K in CapabilityName]: () => Promise<Capabilities[K]> };
