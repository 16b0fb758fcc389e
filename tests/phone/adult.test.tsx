import { screen } from '@testing-library/react-native';

import { NOTICES } from '@/constants/strings';
import { PIN, play, saveNew } from '@/tests/support/classroom';
import { phone } from '@/tests/support/fakes/phone';
import {
  button,
  changeAppState,
  hasButton,
  heading,
  launch,
  launchClass,
  tap,
  type,
  wait,
} from '@/tests/support/phone-app';

const MINUTE = 60_000;

async function openAdultArea(pin = PIN) {
  await tap('Adult');
  await type('PIN', pin);
}

it('sets the PIN in the secure store at first launch, and adds a student', async () => {
  await launch();
  await tap(...PIN, ...'1235');
  expect(screen.getByText(/did not match/)).toBeOnTheScreen();
  await tap(...PIN, ...PIN);
  expect(screen.getByText(NOTICES.noStudents)).toBeOnTheScreen();
  expect(JSON.parse(phone.disk.secrets.get('adult-pin')!).pinHash).toMatch(/^[0-9a-f]{32}:[0-9a-f]{64}$/);
  expect(phone.keychainOptions).toEqual(Array(2).fill({ keychainAccessible: 'this device only' }));

  await launch();
  await openAdultArea();
  await tap('Add student');
  await type('Name', '李明');
  await tap('Add', 'Leave the adult area');
  expect(button('李明, Level 1')).toBeOnTheScreen();
});

it('shows statistics, sets a level, hides an entry, deletes a student and changes the PIN', async () => {
  await launchClass((tablet) => saveNew(tablet, 'dog', { isShared: true }).then(() => play(tablet, '10')));
  await openAdultArea();
  await tap(/^Sam Level 1/);
  expect(screen.getByText('Right on the first try: 50% (1 of 2)')).toBeOnTheScreen();
  await tap('Level 3', 'Assigned pace', 'Back', 'Gallery moderation', 'Hide: The dog runs.');
  expect(button('Unhide: The dog runs.')).toBeOnTheScreen();
  await tap('Back', /^Ada Level 1/, 'Delete student', 'Delete', 'Change PIN');
  await type('PIN', '9876');
  await type('PIN', '9876');
  await tap('Leave the adult area');
  expect(hasButton(/^Ada/)).toBe(false);
  await openAdultArea();
  expect(screen.getByText('That is not the PIN. 4 tries left.')).toBeOnTheScreen();
  await type('PIN', '9876');
  await tap('Leave the adult area', 'Sam, Level 3');
  expect(screen.getByText('Your teacher sets your level')).toBeOnTheScreen();
  await tap('Gallery');
  expect(screen.getByText(NOTICES.emptyGallery)).toBeOnTheScreen();
});

it('locks for five minutes after five wrong PINs, across a restart', async () => {
  await launchClass();
  await tap('Adult');
  for (let count = 0; count < 5; count++) await type('PIN', '0000');
  await launch();
  await wait(4 * MINUTE + 55_000);
  await tap('Adult');
  expect(screen.getByText('The adult area is locked for 5 minutes.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('PIN')).toBeNull();
  await wait(6000);
  await type('PIN', PIN);
  expect(button('Add student')).toBeOnTheScreen();
});

it('takes the recovery code when the secure store has lost the PIN', async () => {
  await launchClass();
  const { recoveryCode } = JSON.parse(phone.disk.secrets.get('adult-pin')!);
  phone.disk.secrets.clear();
  await launch();
  await tap('Adult');
  expect(button('Retry')).toBeOnTheScreen();
  await tap('Use the recovery code');
  await type('Recovery code', recoveryCode.toLowerCase());
  await tap('Continue');
  await type('PIN', '9876');
  await type('PIN', '9876');
  expect(button(/^Sam Level 1/)).toBeOnTheScreen();
});

it('locks on going to the background', async () => {
  await launchClass();
  await openAdultArea();
  await tap(/^Sam Level 1/, 'Delete student');
  await changeAppState('background');
  await changeAppState('active');
  expect(heading('Who are you?')).toBeOnTheScreen();
  expect(hasButton('Delete')).toBe(false);
});

it('locks two minutes after the last tap, and not before', async () => {
  await launchClass();
  await openAdultArea();
  await wait(1.5 * MINUTE);
  await tap('Gallery moderation');
  await wait(2 * MINUTE - 1000);
  expect(screen.getByText('No student has shared a sentence yet.')).toBeOnTheScreen();
  await wait(1000);
  expect(heading('Who are you?')).toBeOnTheScreen();
});

it('names the cause when the database is from a newer release', async () => {
  phone.disk.rows('PRAGMA user_version = 99');
  await launch();
  expect(screen.getByText(/comes from a newer version of the app/)).toBeOnTheScreen();
});
