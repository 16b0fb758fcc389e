import { useWindowDimensions } from 'react-native';

import { measure } from '@/constants/theme';

/** The window as layouts see it. Past a large tablet's size everything is drawn `scale` times bigger instead. */
export type Viewport = { width: number; height: number; scale: number; isWide: boolean; isShort: boolean };

const LARGEST_UNSCALED = { width: 1200, height: 720 };
const SHORT_HEIGHT = 720;

export function useViewport(): Viewport {
  const window = useWindowDimensions();
  const scale = Math.max(1, Math.min(window.width / LARGEST_UNSCALED.width, window.height / LARGEST_UNSCALED.height));
  const width = window.width / scale;
  const height = window.height / scale;
  return { width, height, scale, isWide: width >= measure.twoColumns, isShort: Math.round(height) < SHORT_HEIGHT };
}
