import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/dialog';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import type { Thunk } from '@/store/store';

type Props = {
  title: string;
  message: string;
  deletion: (onDeleted: () => void) => Thunk<Promise<void>>;
  onClose: () => void;
};

/** Asks before deleting the sentence that the screen shows, and leaves the screen once it is gone. */
export function ConfirmDeletion({ deletion, ...props }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function leave(): void {
    props.onClose();
    navigation.goBack();
  }

  return <ConfirmDialog {...props} action="Delete it" onConfirm={() => dispatch(deletion(leave))} />;
}
