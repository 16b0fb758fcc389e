import { startTransition, useRef, useState, type MouseEvent, type PointerEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { domStyle } from '@/components/ui/base/dom-style';
import type { Area, PressAreaProps } from '@/components/ui/base/press-area';

/** When the key that holds the keyboard's focus goes, the first key of its group takes over. */
function passFocusOn(key: HTMLButtonElement): () => void {
  return () => {
    const group = document.activeElement === key && key.matches(':focus-visible') && key.closest('[role="group"]');
    if (group) queueMicrotask(() => group.querySelector<HTMLElement>('button:enabled')?.focus());
  };
}

export function PressArea(props: PressAreaProps): ReactElement {
  const { label, role, disabled, isSelected, style, children, onTouch, onPress } = props;
  const [pressed, setPressed] = useState(false);
  const area = useRef<Area>(undefined);

  function land({ button, currentTarget }: PointerEvent): void {
    if (button !== 0) return;
    // Measuring forces a layout, so it is done while the finger is still down.
    area.current = currentTarget.getBoundingClientRect();
    setPressed(!disabled);
    onTouch?.();
  }

  // A click usually follows, and one render then serves both.
  const lift = (): void => startTransition(() => setPressed(false));

  function click(event: MouseEvent): void {
    // React would pass a dialog's click on to a control around the place where the dialog was written.
    event.stopPropagation();
    setPressed(false);
    onPress(area.current);
    area.current = undefined;
  }

  return (
    <button
      ref={passFocusOn}
      aria-label={label}
      aria-pressed={role === 'tab' ? undefined : isSelected}
      aria-selected={role === 'tab' ? isSelected : undefined}
      disabled={disabled}
      role={role}
      type="button"
      onClick={click}
      onPointerCancel={lift}
      onPointerDown={land}
      onPointerLeave={lift}
      onPointerUp={lift}
      {...domStyle('box', [!disabled && styles.live, typeof style === 'function' ? style({ pressed }) : style])}
    >
      {typeof children === 'function' ? children({ pressed }) : children}
    </button>
  );
}

const styles = StyleSheet.create({
  live: { cursor: 'pointer' },
});
