import type { Thunk } from '@/store/store';
import { task } from '@/store/tasks';
import { enter } from '@/store/turns';

export function setUpPin(digits: string): Thunk<Promise<void>> {
  return task(async ({ pin, state, dispatch }) => {
    if (state.device.area !== 'setup') return;
    await pin.setUp(digits);
    dispatch(enter('picker'));
  });
}

export function changePin(digits: string, onDone: () => void): Thunk<Promise<void>> {
  return task(async ({ pin, notices, state, ifSameTurn }) => {
    if (state.device.area !== 'adult') return;
    await pin.change(digits);
    ifSameTurn(() => {
      onDone();
      notices.tell('The PIN is changed.');
    });
  });
}
