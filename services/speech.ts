/** Reading aloud. A network voice would send the text off the device, so only a voice known to be local is used. */
import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

const RATE_FOR_YOUNG_EARS = 0.9;

function runsOnDevice(voice: Voice): boolean {
  if (Platform.OS === 'web') return 'localService' in voice && voice.localService === true;
  // Android's engines do not say, except in the identifier.
  return Platform.OS === 'ios' || voice.identifier.endsWith('-local');
}

/** Apple's lists start with joke voices (Bells, Bubbles), so its plain ones are asked for by name. */
function merit({ language, name }: Voice): number {
  return Number(/^en[-_]US/i.test(language)) + 2 * Number(/^(Samantha|Ava|Allison|Karen|Daniel)/.test(name));
}

export async function findLocalVoice(): Promise<string | null> {
  const voices = await getAvailableVoicesAsync().catch((): Voice[] => []);
  const usable = voices.filter((voice) => /^en/i.test(voice.language) && runsOnDevice(voice));
  return usable.sort((a, b) => merit(b) - merit(a))[0]?.identifier ?? null;
}

/** Speaks after whatever is being spoken now. */
export function speakWith(voice: string, text: string): void {
  speak(text.replaceAll('___', 'blank'), { voice, rate: RATE_FOR_YOUNG_EARS });
}

export function stopSpeaking(): void {
  stop().catch(() => undefined);
}
