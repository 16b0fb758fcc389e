import type { View } from 'react-native';

import { SHARE_FILE_NAME, type Shareable, type ShareResult } from '@/services/sharing/shareable';

const imageFile = (parts: BlobPart[]): File => new File(parts, `${SHARE_FILE_NAME}.png`, { type: 'image/png' });

async function drawn(view: View): Promise<File> {
  // It is 200 KB that only this needs.
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  return imageFile([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]);
}

export async function share(content: Shareable): Promise<ShareResult> {
  if (!navigator.canShare?.('text' in content ? content : { files: [imageFile([])] })) return 'unavailable';
  try {
    await navigator.share('text' in content ? content : { files: [await drawn(content.view)] });
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  }
  return 'offered';
}

/** A browser shares from memory, and leaves no files. */
export function removeSharedFiles(): void {}
