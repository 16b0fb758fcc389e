import { randomUUID } from 'expo-crypto';

import type { Random } from '@/grammar/random';
import { systemClock, type Clock } from '@/services/clock';
import type { Database } from '@/services/database/connection';
import { openDatabase } from '@/services/database/open';
import { loadFlags, localFlags, type Flags } from '@/services/flags';
import { notices, type Notices } from '@/services/notices';
import { createAdultPin, type AdultPin } from '@/services/pin/adult-pin';
import { secretStore } from '@/services/pin/secret-store';
import { removeSharedFiles, share } from '@/services/sharing/share';
import { claimStorage } from '@/services/sole-tab';
import * as sounds from '@/services/sounds';
import * as speech from '@/services/speech';

/** All that the store needs from outside itself. Tests give their own. */
export type Services = {
  database: Database;
  pin: AdultPin;
  clock: Clock;
  random: Random;
  newId: () => string;
  flags: Flags;
  notices: Notices;
  share: typeof share;
  sounds: typeof sounds;
  speech: typeof speech;
};

export async function openServices(onWaitForOtherTab: () => void): Promise<Services> {
  await claimStorage(onWaitForOtherTab);
  const [database, flags] = await Promise.all([openDatabase(), loadFlags(localFlags)]);
  const pin = createAdultPin(secretStore, database, systemClock);
  removeSharedFiles();
  return {
    database,
    pin,
    clock: systemClock,
    random: Math.random,
    newId: randomUUID,
    flags,
    notices,
    share,
    sounds,
    speech,
  };
}
