import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import * as sentenceBar from '@/components/create/sentence-bar';
import { localFlags } from '@/services/flags';
import { build, PIN, saveNew } from '@/tests/support/classroom';
import { button, findWords, hasButton, heading, launchClass, tap, type, wait } from '@/tests/support/phone-app';

jest.mock('@/components/create/sentence-bar', () => {
  const actual = jest.requireActual('@/components/create/sentence-bar');
  return { ...actual, SentenceBar: jest.fn(actual.SentenceBar) };
});

it.each([undefined, 'lessons', 'practice', 'imageSharing'])(
  'with the flag %s off, only its feature is gone',
  async (off) => {
    jest.spyOn(localFlags, 'read').mockReturnValueOnce(off ? { [off]: false } : {});
    await launchClass(saveNew);
    await tap('Sam, Level 1');
    const offer = hasButton('Learn nouns');
    await tap('Levels', /^Level 1: /);
    const [lessons, practice] = [hasButton('Lesson: Nouns'), hasButton('Mix it up')];
    await tap('Back', 'My Sentences', /^The dog runs\./);
    expect({ offer, lessons, practice, image: hasButton('Share as image'), text: hasButton('Share as text') }).toEqual({
      offer: off !== 'lessons',
      lessons: off !== 'lessons',
      practice: off !== 'practice',
      image: off !== 'imageSharing',
      text: true,
    });
  },
);

it('offers a way back from a screen that throws, with the draft kept', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const bar = jest.mocked(sentenceBar.SentenceBar);
  const working = bar.getMockImplementation()!;
  await launchClass();
  await tap('Sam, Level 1', 'Create');
  await findWords('the');
  bar.mockImplementation((props) => (props.wording.text.includes('dog') ? JSON.parse('{') : working(props)));
  await findWords('dog');
  expect(screen.getByText(/Your work is safe/)).toBeOnTheScreen();
  bar.mockImplementation(working);
  logged.mockRestore();
  await tap('Go back', 'Create');
  expect(button('noun: dog')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('Android’s Back button', () => {
    async function back() {
      act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
      await wait();
    }

    it('goes from Create to Home to the picker, and never into the last student’s screens', async () => {
      const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await launchClass(build);
      await tap('Sam, Level 1', 'Create');
      await back();
      expect(heading('Sam')).toBeOnTheScreen();
      await tap('Gallery');
      await back();
      expect(button('Switch student')).toBeOnTheScreen();
      await tap('Switch student', 'Ada, Level 1', 'Create');
      expect(button('noun: empty')).toBeOnTheScreen();
      await back();
      await back();
      expect(heading('Who are you?')).toBeOnTheScreen();
      expect(exit).not.toHaveBeenCalled();
      await back();
      expect(exit).toHaveBeenCalledTimes(1);
    });

    it('leaves the adult area, and does not re-enter it', async () => {
      jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await launchClass();
      await tap('Adult');
      await type('PIN', PIN);
      await tap('Change PIN');
      await back();
      expect(button('Add student')).toBeOnTheScreen();
      await back();
      await back();
      expect(heading('Who are you?')).toBeOnTheScreen();
      expect(hasButton('Add student')).toBe(false);
    });
  });
}
