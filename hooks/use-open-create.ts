import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { openWorkbench } from '@/store/create-actions';
import type { SavedSentence } from '@/types/sentence';

export function useOpenCreate(): (saved?: SavedSentence) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (saved) => {
    dispatch(openWorkbench(saved));
    navigation.navigate('Create');
  };
}
