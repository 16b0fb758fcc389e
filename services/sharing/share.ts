import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { SHARE_FILE_NAME, type Shareable, type ShareResult } from '@/services/sharing/shareable';

const IMAGE = { mimeType: 'image/png', UTI: 'public.png' };
const TEXT = { mimeType: 'text/plain', UTI: 'public.plain-text' };

export async function share(content: Shareable): Promise<ShareResult> {
  if (!(await isAvailableAsync())) return 'unavailable';
  const isText = 'text' in content;
  const file = new File(Paths.cache, `${SHARE_FILE_NAME}.${isText ? 'txt' : 'png'}`);
  try {
    file.create({ overwrite: true });
    if (isText) file.write(content.text);
    else file.write(await captureRef(content.view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
    await shareAsync(file.uri, isText ? TEXT : IMAGE);
    return 'offered';
  } finally {
    if (file.exists) file.delete();
  }
}
