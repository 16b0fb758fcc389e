import { fireEvent, screen } from '@testing-library/react-native';

import { NOTICES } from '@/constants/strings';
import { play, saveNew } from '@/tests/support/classroom';
import { phone } from '@/tests/support/fakes/phone';
import {
  button,
  findWords,
  hasButton,
  heading,
  launch,
  launchClass,
  tagRightly,
  tap,
  wait,
} from '@/tests/support/phone-app';

it('builds, saves and shares a sentence, which the next student sees and cannot delete', async () => {
  await launchClass();
  expect(heading('Who are you?')).toBeOnTheScreen();
  await tap('Sam, Level 1');
  expect(heading('Sam')).toBeOnTheScreen();
  await tap('Gallery');
  expect(screen.getByText(NOTICES.emptyGallery)).toBeOnTheScreen();
  await tap('My Sentences');
  expect(screen.getByText(/^No sentences saved yet/)).toBeOnTheScreen();

  await tap('Home', 'Create');
  expect(screen.getByLabelText('Start here')).toBeOnTheScreen();
  await tap('the');
  await findWords('dog');
  expect(button('Save')).toBeDisabled();
  await findWords('run');
  await tap('Save');
  expect(heading('Saved!')).toBeOnTheScreen();
  await tap('Share to gallery', 'Done', 'Switch student', 'Ada, Level 1', 'Gallery', /^The dog runs\. .Sam. · Level 1/);
  expect(screen.getByLabelText('verb: runs')).toBeOnTheScreen();
  expect(hasButton('Delete from gallery')).toBe(false);
  await tap('Back', 'Mine');
  expect(screen.getByText(NOTICES.emptyGallery)).toBeOnTheScreen();
});

it('edits a sentence, takes it from the gallery and deletes it, and each list follows', async () => {
  await launchClass((tablet) => saveNew(tablet, 'dog', { isShared: true }));
  await tap('Sam, Level 1', 'My Sentences', /^The dog runs\./);
  expect(heading('My sentence')).toBeOnTheScreen();
  await tap('Edit', 'noun: dog');
  await findWords('cat');
  await tap('Save', 'Done', 'Back', 'Gallery', /^The cat runs\./, 'Delete from gallery', 'Delete it');
  expect(screen.getByText(NOTICES.emptyGallery)).toBeOnTheScreen();
  await tap('My Sentences', 'The cat runs. Level 1', 'Delete', 'Delete it');
  expect(screen.getByText(/^No sentences saved yet/)).toBeOnTheScreen();
});

it('plays a round’s last sentence through a kill, to Level Up and the summary', async () => {
  await launchClass((tablet) => play(tablet, '011111111'));
  await tap('Sam, Level 1', 'Challenge');
  expect(button('Check')).toBeDisabled();
  await tagRightly();
  await tap('Check');
  expect(screen.getAllByLabelText(/, correct$/)).toHaveLength(3);
  expect(screen.queryByText('Level Up!')).toBeNull();

  await launch();
  await tap('Sam, Level 2');
  expect(heading('Level Up!')).toBeOnTheScreen();
  await tap('Keep going', 'Challenge', 'Next');
  expect(heading('Round summary')).toBeOnTheScreen();
  expect(screen.getByText('Look again')).toBeOnTheScreen();
});

it('opens the levels, a lesson and a practice', async () => {
  await launchClass();
  await tap('Sam, Level 1', 'Levels', /^Level 4: /);
  expect(screen.getByText('Progressive tenses')).toBeOnTheScreen();
  await tap('Back', /^Level 1: /, 'Lesson: Nouns');
  expect(heading('Nouns')).toBeOnTheScreen();
  expect(button('Next')).toBeDisabled();
  await tap('Back', 'A or an');
  expect(screen.getByText('1 of 6')).toBeOnTheScreen();
  await tap('an', 'Check');
  expect(screen.getByText(/^(Yes|Oops)! /)).toBeOnTheScreen();
});

it('keeps the sentence on screen with Retry when Save fails', async () => {
  await launchClass();
  await tap('Sam, Level 1', 'Create');
  await findWords('the', 'dog', 'run');
  phone.disk.plan('fail', 1);
  await tap('Save');
  expect(screen.getByText(NOTICES.writeFailed)).toBeOnTheScreen();
  expect(screen.queryByText('Saved!')).toBeNull();
  expect(button('verb: runs')).toBeOnTheScreen();
  await tap('Retry');
  expect(heading('Saved!')).toBeOnTheScreen();
});

it('lists a damaged sentence by its text, and reads on past it', async () => {
  await launchClass(async (tablet) => {
    for (let count = 0; count < 21; count++) await saveNew(tablet, count === 20 ? 'cat' : 'dog');
    tablet.disk.rows("UPDATE sentences SET tree = '{', created_at = x'00' WHERE text = 'The cat runs.'");
  });
  await tap('Sam, Level 1', 'My Sentences');
  const list = () => screen.UNSAFE_root.findAll(({ props }) => props.onEndReached && props.data)[0];
  fireEvent(list(), 'endReached');
  await wait();
  expect(list().props.data).toHaveLength(21);
  await tap(/^The cat runs\./);
  expect(screen.getByText('This sentence’s tree cannot be shown.')).toBeOnTheScreen();
});
