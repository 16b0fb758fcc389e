import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HubButton } from '@/components/home/hub-button';
import { LessonOffer } from '@/components/home/lesson-offer';
import { LevelTree } from '@/components/home/level-tree';
import { StudentCard } from '@/components/home/student-card';
import { Mascot } from '@/components/ui/mascot';
import { Meadow } from '@/components/ui/meadow';
import { Scroller } from '@/components/ui/scroller';
import { surfaces } from '@/components/ui/surfaces';
import { artColors, colors, measure, space } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useOpenCreate } from '@/hooks/use-open-create';
import { useAppDispatch, useStudent } from '@/hooks/use-store';
import { useViewport } from '@/hooks/use-viewport';
import { openRound } from '@/store/challenge-actions';
import { enter } from '@/store/turns';

const HUB_HEIGHT = 150;
const FIGURES_STAND_BELOW_HORIZON = 20;

export function HomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openCreate = useOpenCreate();
  const { level } = useStudent();
  const { top, left, right } = useSafeAreaInsets();
  const { width, height, isWide } = useViewport();
  const [hubHeight, setHubHeight] = useState(HUB_HEIGHT);
  const switchStudent = (): void => dispatch(enter('picker'));
  useHardwareBack(switchStudent);

  const treeSize = Math.round(Math.max(120, Math.min(width * 0.62, height - (isWide ? 420 : 540), 420)));

  function challenge(): void {
    void dispatch(openRound());
    navigation.navigate('Challenge');
  }

  return (
    <Scroller contentContainerStyle={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Meadow groundHeight={hubHeight + FIGURES_STAND_BELOW_HORIZON} />
      <View style={[styles.top, isWide && styles.topRow]}>
        <View style={isWide && surfaces.fill}>
          <StudentCard onSwitch={switchStudent} />
        </View>
        <LessonOffer style={isWide && surfaces.fill} />
      </View>
      <View style={styles.figures}>
        <Mascot mood="waving" size={Math.round(treeSize * 0.56)} />
        <LevelTree level={level} size={treeSize} />
      </View>
      <View
        style={styles.hub}
        onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHubHeight(nativeEvent.layout.height)}
      >
        <HubButton label="Create" icon="git-network" fill={colors.sun} onPress={() => openCreate()} />
        <HubButton label="Challenge" icon="pricetags" fill={artColors.pink} onPress={challenge} />
        <HubButton
          label="Gallery"
          icon="images"
          fill={artColors.aqua}
          onPress={() => navigation.navigate('Tabs', { screen: 'Gallery' })}
        />
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  top: { alignSelf: 'center', gap: space.sm, maxWidth: measure.wideColumn, padding: space.md, width: '100%' },
  topRow: { alignItems: 'flex-start', flexDirection: 'row', gap: space.lg },
  figures: { alignItems: 'flex-end', flexDirection: 'row', flexGrow: 1, justifyContent: 'center' },
  hub: {
    alignItems: 'center',
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    maxWidth: measure.column,
    minHeight: HUB_HEIGHT,
    width: '100%',
  },
});
