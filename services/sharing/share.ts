import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { SHARE_FILE_NAME, type Shareable, type ShareResult } from '@/services/sharing/shareable';

const IMAGE = { mimeType: 'image/png', UTI: 'public.png' };
const TEXT = { mimeType: 'text/plain', UTI: 'public.plain-text' };
const FOLDER = 'shared-sentences';

/** On iOS the default way of drawing gives a blank picture of a large view, such as a long sentence's tree. */
const CAPTURE = { format: 'png', result: 'base64', useRenderInContext: true } as const;

/** Android answers when its sheet closes, which can be before the chosen app has read the file. */
export const ANDROID_READING_MS = 10 * 60_000;

let isSheetOpen = false;

/** What cannot be removed now goes at the next start. */
function remove(folder: Directory): void {
  try {
    if (folder.exists) folder.delete();
  } catch {}
}

/** Clears what was left by an app that closed in the middle of sharing. */
export function removeSharedFiles(): void {
  remove(new Directory(Paths.cache, FOLDER));
}

async function offer(content: Shareable): Promise<void> {
  const isText = 'text' in content;
  // A folder of its own, so that an app still reading one child's file never gets the next child's.
  const folder = new Directory(Paths.cache, FOLDER, randomUUID());
  try {
    folder.create({ intermediates: true });
    const file = new File(folder, `${SHARE_FILE_NAME}.${isText ? 'txt' : 'png'}`);
    file.create();
    if (isText) file.write(content.text);
    else file.write(await captureRef(content.view, CAPTURE), { encoding: 'base64' });
    await shareAsync(file.uri, isText ? TEXT : IMAGE);
  } catch (error) {
    remove(folder);
    throw error;
  }
  if (Platform.OS === 'android') setTimeout(remove, ANDROID_READING_MS, folder);
  else remove(folder);
}

export async function share(content: Shareable): Promise<ShareResult> {
  if (!(await isAvailableAsync())) return 'unavailable';
  // A second tap: Android would refuse another sheet with an error.
  if (isSheetOpen) return 'offered';
  isSheetOpen = true;
  await offer(content).finally(() => (isSheetOpen = false));
  return 'offered';
}
