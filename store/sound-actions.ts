import type { Sound } from '@/services/sounds';
import { deviceChanged } from '@/store/device-slice';
import type { Thunk } from '@/store/store';
import { inBackground } from '@/store/tasks';

export function prepareSound(): Thunk<Promise<void>> {
  return async (dispatch, _, { sounds, speech }) => {
    dispatch(deviceChanged({ soundOn: await sounds.readSoundOn() }));
    dispatch(deviceChanged({ voice: await speech.findLocalVoice() }));
  };
}

export function hush(): Thunk {
  return (_, getState, { sounds, speech }) => {
    if (getState().device.voice) speech.stopSpeaking();
    sounds.stopSounds();
  };
}

export function switchSound(soundOn: boolean): Thunk<Promise<void>> {
  return (dispatch) => {
    dispatch(deviceChanged({ soundOn }));
    dispatch(hush());
    return dispatch(inBackground(({ sounds, state }) => sounds.writeSoundOn(state.device.soundOn)));
  };
}

/** What a tap asks to hear cuts in; what Twig says unasked waits its turn. */
export function say(text: string, when: 'now' | 'next' = 'now'): Thunk {
  return (_, getState, { speech }) => {
    const { soundOn, voice } = getState().device;
    if (!soundOn || !voice) return;
    if (when === 'now') speech.stopSpeaking();
    speech.speakWith(voice, text);
  };
}

export function play(sound: Sound): Thunk {
  return (_, getState, { sounds }) => {
    if (getState().device.soundOn) sounds.playSound(sound);
  };
}
