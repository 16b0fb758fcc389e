import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { AvatarBadge } from '@/components/ui/avatar-badge';
import { RoundButton } from '@/components/ui/button';
import { Scroller } from '@/components/ui/scroller';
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
    <View style={[styles.window, insets]}>
      <View style={styles.titleBar}>
        <View style={styles.side}>
          {onBack && <RoundButton label={backLabel} icon="chevron-back" onPress={onBack} />}
        </View>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {student && (
            <View style={styles.student}>
              <AvatarBadge avatar={student.avatar} size={22} />
              <AppText variant="label" isSoft isCentered>
                {student.displayName}
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.side}>{action}</View>
      </View>
      <View style={surfaces.fill}>{children}</View>
      {footer && (
        <View style={styles.footer}>
          <View style={[surfaces.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </View>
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
