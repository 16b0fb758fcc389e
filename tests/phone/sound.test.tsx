import { Platform } from 'react-native';

import { notices } from '@/services/notices';
import { findLocalVoice } from '@/services/speech';
import { build } from '@/tests/support/classroom';
import { phone } from '@/tests/support/fakes/phone';
import { hasButton, heading, launch, launchClass, tagRightly, tap } from '@/tests/support/phone-app';

const voice = (identifier: string, language: string, name = identifier) => ({ identifier, language, name });

const { voices, local } = Platform.select({
  ios: {
    voices: [
      voice('com.apple.speech.synthesis.voice.Bells', 'en-US', 'Bells'),
      voice('com.apple.voice.compact.fr-FR.Thomas', 'fr-FR', 'Thomas'),
      voice('com.apple.voice.compact.en-GB.Daniel', 'en-GB', 'Daniel'),
      voice('com.apple.voice.compact.en-US.Samantha', 'en-US', 'Samantha'),
    ],
    local: 'com.apple.voice.compact.en-US.Samantha',
  },
  default: {
    voices: [
      voice('en-us-x-sfg-network', 'en-US'),
      voice('en-US-language', 'en-US'),
      voice('fr-fr-x-frb-local', 'fr-FR'),
      voice('en-gb-x-gba-local', 'en-GB'),
      voice('en-us-x-sfg-local', 'en-US'),
    ],
    local: 'en-us-x-sfg-local',
  },
});

// First, since a chime's player is made once and then kept.
it('does not take a broken speaker for a failed save', async () => {
  phone.isAudioBroken = true;
  await launchClass(build);
  await tap('Sam, Level 1', 'Create');
  const shown = jest.spyOn(notices, 'offerRetry');
  await tap('Save');
  expect(heading('Saved!')).toBeOnTheScreen();
  expect(shown).not.toHaveBeenCalled();
});

it('picks a plain American voice that runs on the device', async () => {
  phone.voices = voices;
  expect(await findLocalVoice()).toBe(local);
});

it('has no speaker button and says nothing without such a voice', async () => {
  phone.voices = Platform.OS === 'ios' ? [voices[1]] : voices.slice(0, 3);
  await launchClass();
  await tap('Sam, Level 1', 'Challenge', 'noun');
  expect(hasButton(/^Hear/)).toBe(false);
  expect(phone.spoken).toEqual([]);
});

it('reads with that voice, never a name, and is silent for the next student', async () => {
  phone.voices = voices;
  await launchClass();
  await tap('Sam, Level 1', 'Challenge', 'Hear the sentence', 'Back', /^Hear: /);
  expect(phone.speaking).toHaveLength(1);
  await tap('Switch student');
  expect(phone.speaking).toEqual([]);
  expect([...new Set(phone.spoken.map((line) => line.voice))]).toEqual([local]);
  expect(phone.spoken.filter(({ text }) => /\bSam\b/.test(text))).toEqual([]);
});

it('chimes for an answer until sound is turned off, which a restart remembers', async () => {
  await launchClass();
  await tap('Sam, Level 1', 'Challenge');
  await tagRightly();
  await tap('Check', 'Next', 'Turn sound off');
  expect(phone.chimes).toBe(1);
  await launch();
  await tap('Sam, Level 1', 'Challenge');
  await tagRightly();
  await tap('Check');
  expect([phone.chimes, hasButton('Next')]).toEqual([1, true]);
});
