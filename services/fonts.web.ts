import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';

import { FONT_FILES } from '@/constants/font-files';

/** A shared image is drawn in a frame that the offline copy does not serve. A blob's address works there too. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_FILES).map(async ([family, file]) => {
      const response = await fetch(Asset.fromModule(file).uri);
      await loadAsync(family, URL.createObjectURL(await response.blob()));
    }),
  );
}
