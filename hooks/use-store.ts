import { useDispatch, useSelector } from 'react-redux';

import type { Flags } from '@/services/flags';
import { selectStudent, type AppDispatch, type AppState } from '@/store/store';
import type { Profile } from '@/types/profile';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

/** For the student's screens, which exist only during a student's turn. */
export function useStudent(): Profile {
  return useAppSelector(selectStudent)!;
}

export function useFlag(name: keyof Flags): boolean {
  return useAppSelector(({ device }) => device.flags[name]);
}
