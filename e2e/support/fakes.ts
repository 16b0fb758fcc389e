/** Stand-ins for the parts of a browser that a test machine lacks. Each goes in before the app starts. */
import type { Page } from '@playwright/test';

export type Voice = { name: string; lang: string; localService: boolean };
type Utterance = { text: string; voice: string };
type Shared = { text?: string; title?: string; file?: { name: string; type: string; base64: string } };

export const LOCAL_VOICE: Voice = { name: 'On the device', lang: 'en-GB', localService: true };
export const NETWORK_VOICE: Voice = { name: 'Samantha online', lang: 'en-US', localService: false };

/** Gives a log of what is spoken, with "(stop)" wherever speech is cut off. */
export async function fakeSpeech(page: Page, voices: Voice[]): Promise<() => Promise<Utterance[]>> {
  await page.addInitScript((offered) => {
    const spoken: Utterance[] = [];
    const speechSynthesis = {
      getVoices: () => offered.map((voice) => ({ ...voice, voiceURI: voice.name })),
      speak: ({ text, voice }: SpeechSynthesisUtterance) => spoken.push({ text, voice: voice?.name ?? 'default' }),
      cancel: () => spoken.push({ text: '(stop)', voice: '' }),
    };
    Object.defineProperty(window, 'speechSynthesis', { value: speechSynthesis });
    Object.assign(window, { spoken, SpeechSynthesisUtterance: class {} });
  }, voices);
  return () => page.evaluate<Utterance[]>('spoken');
}

/** Gives a log of what is handed to the share sheet. */
export async function fakeShareSheet(
  page: Page,
  behavior: 'accepts' | 'cancels' | 'missing',
): Promise<() => Promise<Shared[]>> {
  await page.addInitScript((sheet) => {
    const shared: Shared[] = [];
    async function share({ files: [file] = [], ...rest }: ShareData): Promise<void> {
      if (file) {
        const bytes = new Uint8Array(await file.arrayBuffer());
        const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
        shared.push({ ...rest, file: { name: file.name, type: file.type, base64 } });
      } else shared.push(rest);
      if (sheet === 'cancels') throw new DOMException('Share canceled', 'AbortError');
    }
    Object.assign(window, { shared });
    Object.assign(
      navigator,
      sheet === 'missing' ? { share: undefined, canShare: undefined } : { share, canShare: () => true },
    );
  }, behavior);
  return () => page.evaluate<Shared[]>('shared');
}
