import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Box } from '@/components/ui/base/box';
import { Icon } from '@/components/ui/icon';
import { surfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/tappable';
import { colors, space, target } from '@/constants/theme';
import { useCanSpeak, useSay } from '@/hooks/use-sound';

/** Without `text` there is nothing fit to be spoken. */
type Props = { text: string | undefined; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A panel that is read aloud when tapped. With no voice or no sound it is just the panel. */
export function Hearable({ text, style, children }: Props): ReactElement {
  const say = useSay();
  const canSpeak = useCanSpeak();
  const content = <Box style={surfaces.fill}>{children}</Box>;
  if (!canSpeak || text === undefined) return <Box style={[styles.panel, style]}>{content}</Box>;
  return (
    <Tappable
      label={`Hear: ${text}`}
      onPress={() => say(text)}
      style={({ pressed }) => [styles.panel, style, pressed && styles.pressed]}
    >
      {content}
      <Icon name="volume-high" color={colors.lip} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    minHeight: target.child,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  pressed: { opacity: 0.6 },
});
