import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Scroller } from '@/components/ui/base/scroller';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SoundSwitch } from '@/components/ui/sound-switch';
import { surfaces } from '@/components/ui/surfaces';
import { Window } from '@/components/ui/window';
import { measure, space } from '@/constants/theme';
import { useScrollReset } from '@/hooks/use-scroll-reset';

type Props = {
  title: string;
  /** From 1. */
  step: number;
  stepCount: number;
  isStepDone: boolean;
  /** Besides a new step, a change of this brings Twig back into view at the top of the page. */
  scrollKey?: string;
  onClose: () => void;
  speech: ReactNode;
  /** Keys that stay in view, above the button. */
  pinned?: ReactNode;
  /** Turns to the foot of a page that is too long for the screen. */
  showsFoot?: boolean;
  canGoOn: boolean;
  /** While it is given, the one button is Check; then it is Next. */
  onCheck?: () => void;
  onNext: () => void;
  children: ReactNode;
};

/** The one frame of Challenge, the lessons and practice. */
export function DrillFrame(props: Props): ReactElement {
  const { title, step, stepCount, isStepDone, scrollKey, onClose, speech, canGoOn, onCheck, onNext, children } = props;
  const page = useScrollReset(`${step} ${isStepDone} ${scrollKey}`, props.showsFoot);
  const footer = (
    <>
      {props.pinned}
      <Button
        label={onCheck ? 'Check' : 'Next'}
        icon={onCheck ? 'checkmark' : 'arrow-forward'}
        tone="main"
        disabled={!canGoOn}
        onPress={onCheck ?? onNext}
      />
    </>
  );
  return (
    <Window title={title} onBack={onClose} action={<SoundSwitch />} footer={footer}>
      <Scroller {...page} contentContainerStyle={[surfaces.column, styles.content]}>
        <Box style={surfaces.row}>
          <Box style={surfaces.fill}>
            <ProgressBar
              label={`${title} progress`}
              fraction={(isStepDone ? step : step - 1) / stepCount}
              height={10}
            />
          </Box>
          <AppText variant="label">{`${step} of ${stepCount}`}</AppText>
        </Box>
        {speech}
        {children}
      </Scroller>
    </Window>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, maxWidth: measure.wideColumn, paddingVertical: space.md },
});
