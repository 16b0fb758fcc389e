/**
 * Small children double-tap. For a moment after a tap, the place that was tapped takes no other, so the
 * second tap can neither repeat the first nor land on whatever has appeared there.
 */
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Area } from '@/components/ui/base/press-area';
import { createSignal } from '@/services/signal';

const SHIELD_MS = 400;
const shielded = createSignal<Area | undefined>(undefined);

let timer: ReturnType<typeof setTimeout> | undefined;

export function shield(area: Area | undefined): void {
  clearTimeout(timer);
  timer = setTimeout(shielded.set, SHIELD_MS, undefined);
  shielded.set(area);
}

export function TapShield({ scale }: { scale: number }): ReactElement | null {
  const area = useSyncExternalStore(shielded.subscribe, shielded.get);
  if (!area) return null;
  const place = { left: area.x / scale, top: area.y / scale, width: area.width / scale, height: area.height / scale };
  return (
    <View
      aria-hidden
      // Each further tap renews it, so a flurry is swallowed whole.
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => shield(area)}
      style={[styles.shield, place]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute' },
});
