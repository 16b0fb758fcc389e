import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { AvatarBadge } from '@/components/ui/avatar-badge';
import { Box } from '@/components/ui/base/box';
import { Scroller } from '@/components/ui/base/scroller';
import { RoundButton } from '@/components/ui/button';
import { surfaces } from '@/components/ui/surfaces';
import { colors, outline, space, target } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { selectStudent } from '@/store/store';

export type WindowProps = {
  title: string;
  onBack?: () => void;
  backLabel?: string;
  action?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** The tab bar below keeps clear of the home bar for it. */
  isTab?: boolean;
  children: ReactNode;
};

export function Window({
  title,
  onBack,
  backLabel = 'Back',
  action,
  footer,
  isTab,
  children,
}: WindowProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const student = useAppSelector(selectStudent);
  const insets = { paddingTop: top, paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right };
  return (
    <Box style={[styles.window, insets]}>
      <Box style={styles.titleBar}>
        <Box style={styles.side}>
          {onBack && <RoundButton label={backLabel} icon="chevron-back" onPress={onBack} />}
        </Box>
        <Box style={styles.titles}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {student && (
            <Box style={styles.student}>
              <AvatarBadge avatar={student.avatar} size={22} />
              <AppText variant="label" isSoft isCentered>
                {student.displayName}
              </AppText>
            </Box>
          )}
        </Box>
        <Box style={styles.side}>{action}</Box>
      </Box>
      <Box style={surfaces.fill}>{children}</Box>
      {footer && (
        <Box style={styles.footer}>
          <Box style={[surfaces.column, styles.footerContent]}>{footer}</Box>
        </Box>
      )}
    </Box>
  );
}

/** A window whose content is one scrolling column. */
export function Page({ children, ...props }: WindowProps): ReactElement {
  return (
    <Window {...props}>
      <Scroller contentContainerStyle={surfaces.column}>{children}</Scroller>
    </Window>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.white, flex: 1 },
  titleBar: {
    alignItems: 'center',
    borderBottomColor: colors.ink,
    borderBottomWidth: outline.thick,
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  side: { minHeight: target.child, width: target.child },
  titles: { flex: 1 },
  student: { alignItems: 'center', flexDirection: 'row', gap: space.xs, justifyContent: 'center' },
  footer: { borderTopColor: colors.mist, borderTopWidth: outline.thin },
  footerContent: { gap: space.sm, paddingVertical: space.md },
});
