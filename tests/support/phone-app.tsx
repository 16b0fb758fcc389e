/** The whole app on a phone of fakes, worked by role and label. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/app/app';
import { startUp } from '@/app/start-up';
import { notices } from '@/services/notices';
import { classroom } from '@/tests/support/classroom';
import { openDisk } from '@/tests/support/disk';
import { freshPhone, phone } from '@/tests/support/fakes/phone';
import type { Tablet } from '@/tests/support/tablet';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
let isRunning = false;

beforeEach(async () => {
  Object.assign(phone, freshPhone(), { disk: await openDisk() });
  isRunning = false;
  await AsyncStorage.clear();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Lets time pass, with all the work that it sets off. */
export async function wait(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Starts the app, after killing it if it runs. */
export async function launch() {
  if (isRunning) screen.unmount();
  isRunning = true;
  notices.clear();
  phone.disk.close();
  phone.connection = phone.disk.connect();
  render(<App startup={startUp()} />);
  await wait();
}

/** Starts at the picker, with Sam and Ada and whatever `prepare` does in Sam's turn. */
export async function launchClass(prepare?: (tablet: Tablet) => Promise<unknown>) {
  const tablet = await classroom();
  await prepare?.(tablet);
  phone.disk = tablet.disk;
  await launch();
}

export async function changeAppState(state: AppStateStatus) {
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await wait();
}

export const button = (name: string | RegExp) => screen.getByRole('button', { name });
export const hasButton = (name: string | RegExp) => screen.queryAllByRole('button', { name }).length > 0;
export const heading = (name: string | RegExp) => screen.getByRole('heading', { name });

/** Presses each button by its label. Where a dialog repeats a label, its own button is the later one. */
export async function tap(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    const found = screen.getAllByLabelText(label).filter(({ props }) => ['button', 'tab'].includes(props.role));
    if (found.length === 0) throw new Error(`No button is labelled ${label}`);
    fireEvent.press(found.at(-1)!);
    await wait();
  }
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export async function findWords(...words: string[]) {
  for (const word of words) {
    await tap('Search');
    await type('Word', word);
    await tap(new RegExp(`^${word}, `));
  }
}

/** Tags a Level 1 sentence, which is always an article, a noun and a verb. */
export const tagRightly = () => tap('article', 'noun', 'verb');
