import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HubButton } from '@/components/home/hub-button';
import { LessonOffer } from '@/components/home/lesson-offer';
import { LevelTree } from '@/components/home/level-tree';
import { StudentCard } from '@/components/home/student-card';
import { useCreatePreload } from '@/components/home/use-create-preload';
import { Box } from '@/components/ui/base/box';
import { Scroller } from '@/components/ui/base/scroller';
import { Mascot } from '@/components/ui/mascot';
import { Meadow } from '@/components/ui/meadow';
import { artColors, colors, measure, space } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useOpenCreate } from '@/hooks/use-open-create';
import { useSize } from '@/hooks/use-size';
import { useAppDispatch, useStudent } from '@/hooks/use-store';
import { useViewport } from '@/hooks/use-viewport';
import { openRound } from '@/store/challenge-actions';
import { enter } from '@/store/turns';

/** The figures stand this far below the horizon. */
const FOOTING = 20;
const LEAST_FIGURE = 56;

export function HomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openCreate = useOpenCreate();
  const { level } = useStudent();
  const { top, left, right } = useSafeAreaInsets();
  const { isWide } = useViewport();
  const [scene, measureScene] = useSize();
  const [buttons, measureButtons] = useSize();
  const switchStudent = (): void => dispatch(enter('picker'));
  useHardwareBack(switchStudent);
  useCreatePreload();

  const treeSize = Math.floor(Math.min(scene.width * 0.6, scene.height - buttons.height - space.sm, 440));

  function challenge(): void {
    void dispatch(openRound());
    navigation.navigate('Challenge');
  }

  return (
    <Scroller style={styles.sky} contentContainerStyle={[styles.page, { paddingTop: top }]}>
      <Box
        style={[styles.top, isWide && styles.topRow, { paddingLeft: left + space.md, paddingRight: right + space.md }]}
      >
        <Box style={isWide && styles.half}>
          <StudentCard onSwitch={switchStudent} />
        </Box>
        <LessonOffer style={isWide && styles.half} />
      </Box>
      <View style={styles.outdoors} {...measureScene}>
        {scene.width > 0 && (
          <Meadow width={scene.width} height={scene.height} groundHeight={buttons.height + FOOTING} />
        )}
        {treeSize >= LEAST_FIGURE && (
          <Box style={[styles.figures, { bottom: buttons.height }]}>
            <Mascot mood="waving" size={Math.round(treeSize * 0.56)} />
            <LevelTree level={level} size={treeSize} />
          </Box>
        )}
        <View style={styles.hub} {...measureButtons}>
          <HubButton label="Create" picture="pencil" fill={colors.sun} onPress={() => openCreate()} />
          <HubButton label="Challenge" picture="trophy" fill={artColors.pink} onPress={challenge} />
          <HubButton
            label="Gallery"
            picture="framed-picture"
            fill={artColors.aqua}
            onPress={() => navigation.navigate('Tabs', { screen: 'Gallery' })}
          />
        </View>
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: artColors.daySky },
  page: { flexGrow: 1 },
  top: { alignSelf: 'center', gap: space.sm, maxWidth: measure.wideColumn, paddingTop: space.md, width: '100%' },
  topRow: { flexDirection: 'row', gap: space.lg, justifyContent: 'center' },
  half: { flex: 1, maxWidth: measure.column },
  outdoors: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: space.xxl },
  figures: { alignItems: 'flex-end', alignSelf: 'center', flexDirection: 'row', position: 'absolute' },
  hub: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    maxWidth: measure.column,
    paddingVertical: space.sm,
    width: '100%',
  },
});
