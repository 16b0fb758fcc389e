import { useWindowDimensions } from 'react-native';

import { measure } from '@/constants/theme';

/** The window as layouts see it. */
export type Viewport = {
  width: number;
  height: number;
  /** Past a large tablet's size the whole app is drawn this many times bigger, and the sizes above shrink to match. */
  scale: number;
  /** How much the words and pictures of an activity grow where a tablet has room for it. */
  zoom: number;
  isWide: boolean;
  isShort: boolean;
};

const LARGEST_UNSCALED = { width: 1200, height: 720 };
const SHORT_HEIGHT = 720;
const TABLET_ZOOM = 1.4;

export function useViewport(): Viewport {
  const window = useWindowDimensions();
  const scale = Math.max(1, Math.min(window.width / LARGEST_UNSCALED.width, window.height / LARGEST_UNSCALED.height));
  const width = window.width / scale;
  const height = window.height / scale;
  const isShort = Math.round(height) < SHORT_HEIGHT;
  const zoom = !isShort && width >= measure.column ? TABLET_ZOOM : 1;
  return { width, height, scale, zoom, isWide: width >= measure.twoColumns && width > height, isShort };
}
