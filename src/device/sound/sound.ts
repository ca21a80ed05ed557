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

/** A player that is `audible` counts as playing from now, so that no silent one changes the category under it. */
function load(name: 'alarm' | 'chime', audible = true): Promise<Player> {
  // Playback and Alarm sound in silent mode. Merely loading under Playback stops another app's music; Ambient mixes.
  if (IOS) Player.setCategory(audible || playing.size > 0 ? 'Playback' : 'Ambient', false);
  // Not mixing would let any other app's sound pause the alarm.
  else Player.setCategory('Alarm', true);
  return new Promise((resolve, reject) => {
    // iOS reads the path as a URL.
    const player: Player = new Player(`${name}.wav`, encodeURI(Player.MAIN_BUNDLE), (error: unknown) => {
      if (!error) return resolve(player);
      playing.delete(player);
      reject(new Error(`Cannot load ${name}.wav: ${JSON.stringify(error)}`));
    });
    if (audible) playing.add(player);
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
  player.play(() => finish(player));
  return 'played';
}

export const sound: Sound = {
  chime: () => playOnce('chime'),
  sample: () => playOnce('alarm'),

  async ring() {
    try {
      const player = await (alarm ??= load('alarm'));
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
    const player = (await load('alarm', false)) as WithVolume;
    // On Android the library reads the music volume, which says nothing about alarms.
    const volume = IOS ? await new Promise<number>((resolve) => player.getSystemVolume(resolve)) : 1;
    player.release();
    return volume === 0 ? 'muted' : 'ready';
  },

  unblocked: async () => {},
};
