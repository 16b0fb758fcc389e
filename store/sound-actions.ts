import { playSound, readSoundOn, stopSounds, writeSoundOn, type Sound } from '@/services/sounds';
import { findLocalVoice, speakWith, stopSpeaking } from '@/services/speech';
import { deviceChanged } from '@/store/device-slice';
import type { Thunk } from '@/store/store';
import { inBackground } from '@/store/tasks';

export function prepareSound(): Thunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(deviceChanged({ soundOn: await readSoundOn() }));
    dispatch(deviceChanged({ voice: await findLocalVoice() }));
  };
}

export function hush(): Thunk {
  return (_, getState) => {
    if (getState().device.voice) stopSpeaking();
    stopSounds();
  };
}

export function switchSound(soundOn: boolean): Thunk<Promise<void>> {
  return (dispatch) => {
    dispatch(deviceChanged({ soundOn }));
    dispatch(hush());
    return dispatch(inBackground(() => writeSoundOn(soundOn)));
  };
}

/** What a tap asks to hear cuts in; what Twig says unasked waits its turn. */
export function say(text: string, when: 'now' | 'next' = 'now'): Thunk {
  return (_, getState) => {
    const { soundOn, voice } = getState().device;
    if (!soundOn || !voice) return;
    if (when === 'now') stopSpeaking();
    speakWith(voice, text);
  };
}

export function play(sound: Sound): Thunk {
  return (_, getState) => {
    if (getState().device.soundOn) playSound(sound);
  };
}
