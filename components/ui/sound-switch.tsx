import type { ReactElement } from 'react';

import { RoundButton } from '@/components/ui/button';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { switchSound } from '@/store/sound-actions';

export function SoundSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const soundOn = useAppSelector(({ device }) => device.soundOn);
  return (
    <RoundButton
      label={soundOn ? 'Turn sound off' : 'Turn sound on'}
      icon={soundOn ? 'volume-high' : 'volume-mute'}
      onPress={() => dispatch(switchSound(!soundOn))}
    />
  );
}
