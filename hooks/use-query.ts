import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { NOTICES } from '@/constants/strings';
import { useAppDispatch } from '@/hooks/use-store';
import { inBackground, type TaskContext } from '@/store/tasks';

/**
 * Reads stored data when the screen comes into view, when `load` changes, and on `reload`.
 * The last result stays until the next arrives.
 */
export function useQuery<T>(load: (context: TaskContext) => Promise<T>): [data: T | undefined, reload: () => void] {
  const dispatch = useAppDispatch();
  const [data, setData] = useState<T>();
  const reload = useCallback(() => {
    void dispatch(inBackground(async (context) => setData(await load(context)), NOTICES.readFailed));
  }, [dispatch, load]);
  useFocusEffect(reload);
  return [data, reload];
}
