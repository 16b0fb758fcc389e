import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Appear } from '@/components/ui/appear';
import { Box } from '@/components/ui/base/box';
import { Scroller } from '@/components/ui/base/scroller';
import { Button, RoundButton } from '@/components/ui/button';
import { Stage } from '@/components/ui/stage';
import { surfaces } from '@/components/ui/surfaces';
import { colors, measure, outline, radius, space } from '@/constants/theme';
import { notices } from '@/services/notices';

type Props = {
  title: string;
  onClose: () => void;
  /** Keeps it at the top, where a keyboard or changing content does not move it. */
  isPinned?: boolean;
  /** The main action, which stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/** An outlined window over the scrim. It stays until it is dismissed; a stray tap outside does nothing. */
export function Dialog({ title, onClose, isPinned, footer, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      transparent
    >
      <Stage>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Box style={[styles.room, !isPinned && styles.middle, { marginBottom: bottom, marginTop: top }]}>
            <Appear motion="spring" style={styles.window}>
              <Box style={styles.titleBar}>
                <AppText role="heading" variant="heading" style={surfaces.fill}>
                  {title}
                </AppText>
                <RoundButton label="Close" icon="close" onPress={onClose} />
              </Box>
              <Scroller contentContainerStyle={styles.body}>{children}</Scroller>
              {footer && <Box style={styles.footer}>{footer}</Box>}
            </Appear>
          </Box>
        </KeyboardAvoidingView>
      </Stage>
    </Modal>
  );
}

type ConfirmProps = { title: string; message: string; action: string; onConfirm: () => void; onClose: () => void };

export function ConfirmDialog({ title, message, action, onConfirm, onClose }: ConfirmProps): ReactElement {
  // A Retry left over from a failed attempt would still do what is now cancelled.
  function cancel(): void {
    notices.clear();
    onClose();
  }

  return (
    <Dialog title={title} onClose={cancel}>
      <AppText>{message}</AppText>
      <Button label={action} icon="trash" tone="danger" onPress={onConfirm} />
      <Button label="Cancel" onPress={cancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  room: { alignItems: 'center', flex: 1, padding: space.md },
  middle: { justifyContent: 'center' },
  window: {
    backgroundColor: colors.white,
    borderColor: colors.ink,
    borderRadius: radius.button,
    borderWidth: outline.thick,
    flexShrink: 1,
    maxWidth: measure.dialog,
    overflow: 'hidden',
    width: '100%',
  },
  titleBar: {
    alignItems: 'center',
    backgroundColor: colors.paper,
    borderBottomColor: colors.ink,
    borderBottomWidth: outline.thick,
    flexDirection: 'row',
    gap: space.sm,
    padding: space.xs,
    paddingLeft: space.lg,
  },
  footer: { borderTopColor: colors.mist, borderTopWidth: outline.thin, padding: space.md },
  body: { gap: space.md, padding: space.lg },
});
