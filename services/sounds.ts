import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

const SOURCES = {
  right: (): number => require('@/assets/generated/right.wav'),
  wrong: (): number => require('@/assets/generated/wrong.wav'),
  levelUp: (): number => require('@/assets/generated/level-up.wav'),
};

export type Sound = keyof typeof SOURCES;

const SOUND_ON_KEY = 'soundOn';
const players: Partial<Record<Sound, AudioPlayer>> = {};

async function replay(sound: Sound): Promise<void> {
  const player = (players[sound] ??= createAudioPlayer(SOURCES[sound]()));
  await player.seekTo(0);
  player.play();
}

/** Never throws: a chime follows a save, and its failure must not pass for the save's. */
export function playSound(sound: Sound): void {
  replay(sound).catch(() => undefined);
}

export function stopSounds(): void {
  for (const player of Object.values(players)) player.pause();
}

export async function readSoundOn(): Promise<boolean> {
  return (await AsyncStorage.getItem(SOUND_ON_KEY).catch(() => null)) !== 'false';
}

export function writeSoundOn(soundOn: boolean): Promise<void> {
  return AsyncStorage.setItem(SOUND_ON_KEY, String(soundOn));
}
