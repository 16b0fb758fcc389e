import { fontFamily } from '@/constants/theme';

export const FONT_FILES: Record<string, number> = {
  [fontFamily.word]: require('@/assets/generated/andika.ttf'),
  [fontFamily.note]: require('@/assets/generated/kalam.ttf'),
  [fontFamily.icons]: require('@/assets/generated/ionicons.ttf'),
};
