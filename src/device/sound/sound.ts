import { Platform } from 'react-native';
import Player from 'react-native-sound';
import type { Played, Sound } from './types';

/** The library has this method but does not declare it. */
type WithVolume = Player & { getSystemVolume(callback: (volume: number) => void): void };

const IOS = Platform.OS === 'ios';
const FOREVER = -1;

// A player lives only as long as its sound: on iOS the library restarts its last one whenever the audio route changes.
const playing = new Set<Player>();
let alarm: Promise<Player> | null = null;

function load(name: 'alarm' | 'chime'): Promise<Player> {
  // Both categories sound in silent mode. On Android, not mixing would let any other app's sound pause the alarm.
  if (IOS) Player.setCategory('Playback', false);
  else Player.setCategory('Alarm', true);
  return new Promise((resolve, reject) => {
    // iOS reads the path as a URL.
    const player: Player = new Player(`${name}.wav`, encodeURI(Player.MAIN_BUNDLE), (error: unknown) =>
      error ? reject(new Error(`Cannot load ${name}.wav: ${JSON.stringify(error)}`)) : resolve(player),
    );
  });
}

function finish(player: Player): void {
  player.release();
  playing.delete(player);
  // Lets go of the audio session on iOS.
  if (playing.size === 0) Player.setActive(false);
}

async function playOnce(name: 'alarm' | 'chime'): Promise<Played> {
  const player = await load(name);
  playing.add(player);
  player.play(() => finish(player));
  return 'played';
}

export const sound: Sound = {
  chime: () => playOnce('chime'),
  sample: () => playOnce('alarm'),

  async ring() {
    try {
      const player = await (alarm ??= load('alarm'));
      playing.add(player);
      player.setNumberOfLoops(FOREVER).play();
      return 'played';
    } catch (error) {
      alarm = null;
      throw error;
    }
  },

  async silence() {
    const loading = alarm;
    alarm = null;
    if (loading) finish(await loading);
  },

  async readiness() {
    const player = (await load('alarm')) as WithVolume;
    // On Android the library reads the music volume, which says nothing about alarms.
    const volume = IOS ? await new Promise<number>((resolve) => player.getSystemVolume(resolve)) : 1;
    player.release();
    return volume === 0 ? 'muted' : 'ready';
  },

  unblocked: async () => {},
};
