/**
 * The PIN's hash and the recovery code are one record in the secure store, so a change is all or nothing.
 * The code's hash is in the database: it tells a reinstall from a set-up device, and outlives a lost keystore.
 */
import * as v from 'valibot';

import type { Clock } from '@/services/clock';
import type { Database } from '@/services/database/connection';
import { jsonColumn, parseStored } from '@/services/database/rows';
import { readSetting, writeSetting } from '@/services/database/settings';
import { matchesHash, saltedHash } from '@/services/pin/hashing';
import { createLockout, type Verdict } from '@/services/pin/lockout';
import { cleanRecoveryCode, newRecoveryCode } from '@/services/pin/recovery-code';
import type { SecretStore } from '@/services/pin/secret-store';

export const PIN_LENGTH = 4;

const KEY = 'adult-pin';

export type AdultPin = {
  /** Asked only while there are no students. With students, a lost PIN takes the recovery code. */
  isSetUp(): Promise<boolean>;
  isReadable(): Promise<boolean>;
  setUp(pin: string): Promise<void>;
  /** `typedCode` is a recovery code that has just been accepted; without it the stored code is kept. */
  change(pin: string, typedCode?: string): Promise<void>;
  tryPin(pin: string): Promise<Verdict>;
  tryRecoveryCode(typed: string): Promise<Verdict>;
  recoveryCode(): Promise<string>;
  lockedMs(): Promise<number>;
};

type PinRecord = { pinHash: string; recoveryCode: string };

export function createAdultPin(secrets: SecretStore, database: Database, clock: Clock): AdultPin {
  const lockout = createLockout(secrets, clock);
  const recoveryHash = async (): Promise<string> =>
    (await database.read((sql) => readSetting(sql, 'recoveryHash'))) ?? '';
  const isReadable = (): Promise<boolean> =>
    read().then(
      () => true,
      () => false,
    );

  async function read(): Promise<PinRecord> {
    const schema = jsonColumn(v.object({ pinHash: v.string(), recoveryCode: v.string() }));
    const record = parseStored(schema, await secrets.getItem(KEY));
    if (!record) throw new Error('The PIN cannot be read');
    return record;
  }

  async function write(pin: string, recoveryCode: string): Promise<void> {
    await secrets.setItem(KEY, JSON.stringify({ pinHash: await saltedHash(pin), recoveryCode } satisfies PinRecord));
  }

  return {
    isReadable,
    async isSetUp() {
      // Set-up writes to two places. If it was cut short they disagree, and the code on show would reset nothing.
      const record = await read().catch(() => undefined);
      return record !== undefined && matchesHash(record.recoveryCode, await recoveryHash());
    },
    async setUp(pin) {
      const code = newRecoveryCode();
      const hash = await saltedHash(code);
      await lockout.clear();
      await write(pin, code);
      await database.write((sql) => writeSetting(sql, 'recoveryHash', hash));
    },
    async change(pin, typedCode) {
      if (typedCode === undefined) return write(pin, (await read()).recoveryCode);
      const code = cleanRecoveryCode(typedCode);
      if (!(await matchesHash(code, await recoveryHash()))) throw new Error('That is not the recovery code');
      return write(pin, code);
    },
    async tryPin(pin) {
      const { pinHash } = await read();
      return lockout.attempt(() => matchesHash(pin, pinHash));
    },
    async tryRecoveryCode(typed) {
      const hash = await recoveryHash();
      return lockout.attempt(() => matchesHash(cleanRecoveryCode(typed), hash));
    },
    recoveryCode: async () => (await read()).recoveryCode,
    lockedMs: lockout.msLeft,
  };
}
