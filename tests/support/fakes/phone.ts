/** What the fake native modules share: the state of one phone, which a test sets and reads. */
import type { Disk } from '@/tests/support/disk';

type Voice = { identifier: string; name: string; language: string };

export function freshPhone() {
  return {
    /** The URI of each file and folder; a folder holds null. */
    files: new Map<string, Buffer | null>([['file:///cache', null]]),
    canShare: true,
    /** Runs while the share sheet is open. */
    onSheet: async (_uri: string) => {},
    shared: [] as { uri: string; content: Buffer; options: object }[],
    captures: [] as { view: any; options: object }[],
    isCaptureBroken: false,
    isAudioBroken: false,
    voices: [] as Voice[],
    spoken: [] as { text: string; voice: string }[],
    speaking: [] as string[],
    chimes: 0,
    keychainOptions: [] as object[],
  };
}

export const phone = {
  ...freshPhone(),
  disk: undefined as unknown as Disk,
  connection: undefined as unknown as ReturnType<Disk['connect']>,
};
