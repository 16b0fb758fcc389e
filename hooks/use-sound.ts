import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { hush, play, say } from '@/store/sound-actions';

export function useSay(): (text: string) => void {
  const dispatch = useAppDispatch();
  return (text) => dispatch(say(text));
}

export function useCanSpeak(): boolean {
  return useAppSelector(({ device }) => device.soundOn && device.voice !== null);
}

/** The chime for an answer. It cuts off whatever was being read, which is now out of date. */
export function useResultSound(): (isRight: boolean) => void {
  const dispatch = useAppDispatch();
  return (isRight) => {
    dispatch(hush());
    dispatch(play(isRight ? 'right' : 'wrong'));
  };
}
