import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';

const AFTER_HOME_IS_PAINTED_MS = 200;

/** Create is the slowest screen to draw, so it is drawn unseen while the child looks at Home. */
export function useCreatePreload(): void {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => navigation.preload('Create'), AFTER_HOME_IS_PAINTED_MS);
      return () => clearTimeout(timer);
    }, [navigation]),
  );
}
