import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Icon, type IconName } from '@/components/ui/icon';
import { Key } from '@/components/ui/key';
import { surfaces } from '@/components/ui/surfaces';
import { colors, radius, space, target } from '@/constants/theme';

type RowProps = {
  leading: ReactNode;
  title: string;
  /** The title is a child's sentence. */
  isSentence?: boolean;
  detail?: string;
  trailing?: ReactNode;
  isSelected?: boolean;
  fill?: string;
  onPress?: () => void;
};

export function Row(props: RowProps): ReactElement {
  const { leading, title, isSentence, detail, trailing, isSelected, fill, onPress } = props;
  const content = (
    <>
      {leading}
      <Box style={surfaces.fill}>
        <AppText variant={isSentence ? 'smallWord' : 'strong'}>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="small" isSoft>
            {detail}
          </AppText>
        )}
      </Box>
      {trailing ?? (onPress && <Icon name="chevron-forward" />)}
    </>
  );
  if (!onPress) {
    return (
      <Box style={[surfaces.outlined, styles.row, styles.plain, fill !== undefined && { backgroundColor: fill }]}>
        {content}
      </Box>
    );
  }
  return (
    <Key
      label={detail ? `${title} ${detail}` : title}
      corner="chip"
      fill={fill}
      isSelected={isSelected}
      style={styles.row}
      onPress={onPress}
    >
      {content}
    </Key>
  );
}

export function IconTile({ icon, fill = colors.mist }: { icon: IconName; fill?: string }): ReactElement {
  return (
    <Box style={[surfaces.outlined, surfaces.centered, styles.tile, { backgroundColor: fill }]}>
      <Icon name={icon} />
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  plain: { backgroundColor: colors.white, borderRadius: radius.chip },
  tile: { borderRadius: radius.chip, height: target.adult, width: target.adult },
});
