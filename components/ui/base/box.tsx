import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

type AriaProps = Pick<ViewProps, 'role' | Extract<keyof ViewProps, `aria-${string}`>>;

export type BoxProps = AriaProps & Pick<ViewProps, 'accessible' | 'children' | 'style'>;

/** A view that is only drawn. One that is measured, captured or given a gesture is a `View`. */
export const Box: ComponentType<BoxProps> = View;
