import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LevelTree } from '@/components/home/level-tree';
import { UnlockList } from '@/components/levels/unlock-list';
import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Mascot } from '@/components/ui/mascot';
import { surfaces } from '@/components/ui/surfaces';
import { colors, radius, space } from '@/constants/theme';
import { useAppDispatch, useStudent } from '@/hooks/use-store';
import { play } from '@/store/sound-actions';
import { acknowledgeLevelUp } from '@/store/turns';

/** Shows while a promotion is pending and its screen is in view. */
export function LevelUpOverlay(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { level, levelUpPending } = useStudent();
  const isShown = useIsFocused() && levelUpPending;

  useEffect(() => {
    if (isShown) dispatch(play('levelUp'));
  }, [dispatch, isShown]);

  if (!isShown) return null;
  const dismiss = (): void => void dispatch(acknowledgeLevelUp());
  return (
    <Dialog
      title="Level Up!"
      onClose={dismiss}
      footer={<Button label="Keep going" icon="arrow-forward" tone="main" onPress={dismiss} />}
    >
      <Box style={[surfaces.outlined, styles.figures]}>
        <Mascot mood="cheering" size={104} />
        <LevelTree level={level} size={140} />
      </Box>
      <AppText variant="hero" isCentered>{`Level ${level}`}</AppText>
      <AppText variant="note" isCentered>
        Your tree grew! Now you can use:
      </AppText>
      <UnlockList level={level} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  figures: {
    alignItems: 'flex-end',
    backgroundColor: colors.paleSun,
    borderRadius: radius.button,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: space.sm,
  },
});
