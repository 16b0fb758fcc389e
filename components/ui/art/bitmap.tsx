import type { ReactElement } from 'react';
import { Image } from 'react-native';

export type BitmapProps = { source: number; size: number; place?: { position: 'absolute'; left: number; top: number } };

/** A bundled square picture, which screen readers skip. */
export function Bitmap({ source, size, place }: BitmapProps): ReactElement {
  return <Image aria-hidden fadeDuration={0} source={source} style={{ height: size, width: size, ...place }} />;
}
