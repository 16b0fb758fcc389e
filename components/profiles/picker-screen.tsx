import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, TEXT_SCALE } from '@/components/ui/app-text';
import { AvatarBadge } from '@/components/ui/avatar-badge';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Greeting } from '@/components/ui/greeting';
import { Key } from '@/components/ui/key';
import { LevelBadge } from '@/components/ui/level-badge';
import { Outdoors } from '@/components/ui/outdoors';
import { surfaces } from '@/components/ui/surfaces';
import { NOTICES } from '@/constants/strings';
import { measure, outline, space } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFirstScreenful } from '@/hooks/use-first-screenful';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useViewport } from '@/hooks/use-viewport';
import { openStudent, readAhead, type ReadAhead } from '@/store/turns';

/** Up to this many students get large tiles; a class gets small ones, so that more fit without scrolling. */
const FEW = 6;
const LEAST_ROW_HEIGHT = 170;

export function PickerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const profiles = useAppSelector(({ device }) => device.profiles);
  const ahead = useRef<ReadAhead>(undefined);
  const { width, height, zoom } = useViewport();
  const isFew = profiles.length <= FEW;
  const growth = isFew ? zoom : 1;
  const room = Math.min(width - 2 * space.md, measure.wideColumn);
  const columns = Math.max(1, Math.floor(room / ((isFew ? 140 : 112) * growth * TEXT_SCALE)));
  const tileWidth = Math.floor((room + space.sm) / columns) - space.sm - 1;
  const shown = useFirstScreenful(profiles, columns * Math.ceil(height / LEAST_ROW_HEIGHT));
  const adultButton = (
    <Button
      label="Adult"
      icon="lock-closed"
      tone={profiles.length > 0 ? 'plain' : 'main'}
      onPress={() => navigation.navigate('AdultGate')}
    />
  );

  if (profiles.length === 0) {
    return (
      <Outdoors>
        <Box style={[surfaces.card, styles.empty]}>
          <EmptyState mood="waving" message={NOTICES.noStudents}>
            {adultButton}
          </EmptyState>
        </Box>
      </Outdoors>
    );
  }

  return (
    <Outdoors>
      <Box style={styles.corner}>{adultButton}</Box>
      <Greeting title="Who are you?" size={(isFew ? 112 : 80) * growth} />
      <Box style={[surfaces.wrap, styles.tiles]}>
        {shown.map(({ id, avatar, displayName, level }) => (
          <Key
            key={id}
            label={`${displayName}, Level ${level}`}
            style={[{ width: tileWidth }, styles.tile]}
            onTouch={() => (ahead.current = dispatch(readAhead(id)))}
            onPress={() => dispatch(openStudent(id, ahead.current))}
          >
            <AvatarBadge avatar={avatar} size={isFew ? 76 * growth : 52} />
            <AppText variant={isFew ? 'heading' : 'strong'} zoom={growth} isCentered style={styles.name}>
              {displayName}
            </AppText>
            <LevelBadge level={level} />
          </Key>
        ))}
      </Box>
    </Outdoors>
  );
}

const styles = StyleSheet.create({
  empty: { alignSelf: 'center', borderWidth: outline.thick, marginVertical: 'auto', maxWidth: '100%' },
  corner: { alignSelf: 'flex-start', marginBottom: -space.lg },

  tiles: { alignSelf: 'center', maxWidth: measure.wideColumn, width: '100%' },
  tile: { borderWidth: outline.thick, gap: space.xs, paddingVertical: space.md },
  name: { maxWidth: '100%' },
});
