/**
 * Small children double-tap. For a moment after a tap, the place that was tapped takes no other, so the
 * second tap can neither repeat the first nor land on whatever has appeared there.
 */
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type Area = { x: number; y: number; width: number; height: number };

const SHIELD_MS = 400;
const listeners = new Set<() => void>();

let shielded: Area | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function publish(area: Area | undefined): void {
  shielded = area;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function shield(area: Area | undefined): void {
  clearTimeout(timer);
  timer = setTimeout(publish, SHIELD_MS, undefined);
  publish(area);
}

export function TapShield({ scale }: { scale: number }): ReactElement | null {
  const area = useSyncExternalStore(subscribe, () => shielded);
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
