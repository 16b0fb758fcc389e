/** The app below its screens: the real store, repositories and PIN over a disk and a clock that a test controls. */
import flags from '@/constants/flags.json';
import { seededRandom } from '@/grammar/seeded-random';
import { prepareDatabase } from '@/services/database/prepare';
import { listSentences, type SentenceList } from '@/services/database/sentence-lists';
import { createAdultPin } from '@/services/pin/adult-pin';
import type { Services } from '@/services/services';
import { prepareSound } from '@/store/sound-actions';
import { createStore, selectStudent, type AppStore, type Thunk } from '@/store/store';
import { start } from '@/store/turns';
import { openDisk } from '@/tests/support/disk';

export type Tablet = Awaited<ReturnType<typeof openTablet>>;

type Notice = { text: string; retry?: () => void };

export async function openTablet({ file, seed = 1 }: { file?: Uint8Array; seed?: number } = {}) {
  const disk = await openDisk(file);
  const random = seededRandom(seed);
  const time = { now: Date.UTC(2026, 8, 1, 9), elapsed: 0 };
  let ids = 0;
  let store: AppStore;
  let services: Services;
  let output: { notice?: Notice; speaking: string[] };

  const tablet = {
    disk,
    time,
    get services() {
      return services;
    },
    get device() {
      return store.getState().device;
    },
    get student() {
      return store.getState().student;
    },
    get profile() {
      return selectStudent(store.getState())!;
    },
    get notice() {
      return output.notice;
    },
    get speaking() {
      return output.speaking;
    },
    do: <Result>(thunk: Thunk<Result>) => store.dispatch(thunk),
    /** Waits for all that is under way. Nothing here uses a timer, so one turn of the event loop is enough. */
    settle: () => new Promise((resolve) => setImmediate(resolve)),
    async retry() {
      const { retry } = output.notice!;
      output.notice = undefined;
      retry!();
      await tablet.settle();
    },
    wait(ms: number) {
      time.now += ms;
      time.elapsed += ms;
    },
    idOf: (name: string) => tablet.device.profiles.find(({ displayName }) => displayName === name)!.id,
    list: (list: SentenceList, page: { before?: number; count?: number } = {}) =>
      services.database.read((sql) =>
        listSentences(sql, list, { profileId: tablet.student.profileId ?? undefined, count: 1000, ...page }),
      ),
    texts: async (list: SentenceList) => (await tablet.list(list)).map(({ text }) => text),

    /** Kills the app and starts it again. */
    async restart() {
      disk.close();
      time.elapsed = 0;
      const own: typeof output = (output = { speaking: [] });
      const { sql, secrets } = disk.connect();
      const database = await prepareDatabase(sql);
      const clock = { now: () => time.now, elapsed: () => time.elapsed };
      services = {
        database,
        clock,
        random,
        flags,
        pin: createAdultPin(secrets, database, clock),
        newId: () => `id-${seed}-${++ids}`,
        notices: {
          tell: (text) => (own.notice = { text }),
          offerRetry: (text, retry) => (own.notice = { text, retry }),
          clear: () => (own.notice = undefined),
        },
        share: async () => 'unavailable',
        sounds: { playSound() {}, stopSounds() {}, readSoundOn: async () => true, async writeSoundOn() {} },
        speech: {
          findLocalVoice: async () => 'a voice',
          speakWith: (_, text) => own.speaking.push(text),
          stopSpeaking: () => (own.speaking = []),
        },
      };
      store = createStore(services);
      await store.dispatch(start());
      await store.dispatch(prepareSound());
    },
  };
  await tablet.restart();
  return tablet;
}
