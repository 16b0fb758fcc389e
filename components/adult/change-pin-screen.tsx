import type { ReactElement } from 'react';

import { NewPinForm } from '@/components/adult/new-pin-form';
import { Page } from '@/components/ui/window';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { changePin } from '@/store/pin-actions';

export function ChangePinScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (
    <Page title="Change PIN" onBack={navigation.goBack}>
      <NewPinForm isChange onChosen={(pin) => dispatch(changePin(pin, navigation.goBack))} />
    </Page>
  );
}
