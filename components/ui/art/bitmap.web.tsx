import type { ReactElement } from 'react';

import type { BitmapProps } from '@/components/ui/art/bitmap';

/** react-native-web's Image is three elements, and renders again for each step of loading. */
export function Bitmap({ source, size, place }: BitmapProps): ReactElement {
  // On the web Metro gives an asset as its address.
  const { uri } = source as unknown as { uri: string };
  // No shared image holds one, and the page's copy that the image is drawn from would fetch them all again.
  return (
    <img
      alt=""
      data-html2canvas-ignore
      decoding="async"
      height={size}
      src={uri}
      style={{ flexShrink: 0, pointerEvents: 'none', position: 'relative', ...place }}
      width={size}
    />
  );
}
