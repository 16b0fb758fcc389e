import type { ReactElement } from 'react';

import { RoundButton } from '@/components/ui/button';
import { colors } from '@/constants/theme';
import { useCanSpeak, useSay } from '@/hooks/use-sound';

/** Reads a sentence aloud. With no voice or no sound there is no button. */
export function HearButton({ text }: { text: string }): ReactElement | null {
  const say = useSay();
  if (!useCanSpeak()) return null;
  return <RoundButton label="Hear the sentence" icon="play" fill={colors.mist} onPress={() => say(text)} />;
}
