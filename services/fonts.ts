import { loadAsync } from 'expo-font';

import { FONT_FILES } from '@/constants/font-files';

export function loadFonts(): Promise<void> {
  return loadAsync(FONT_FILES);
}
