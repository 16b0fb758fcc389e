import { createHash } from 'node:crypto';

import { groupedRecoveryCode } from '@/services/pin/recovery-code';
import { changePin, setUpPin } from '@/store/pin-actions';
import { enter } from '@/store/turns';
import { classroom, PIN, saveNew, turnOf } from '@/tests/support/classroom';
import { openTablet, type Tablet } from '@/tests/support/tablet';

const MINUTE = 60_000;
const RIGHT = { kind: 'right' };

const tryPin = (tablet: Tablet, pin = PIN) => tablet.services.pin.tryPin(pin);
const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

async function locked() {
  const tablet = await classroom();
  for (let count = 0; count < 5; count++) await tryPin(tablet, '0000');
  return tablet;
}

describe('the stored records', () => {
  it('hold SHA-256 of a fresh salt and the PIN, in the released format', async () => {
    const records = [await locked(), await locked()].map(({ disk }) => disk.secrets);
    const [first, second] = records.map((secrets) => JSON.parse(secrets.get('adult-pin')!));
    expect([...records[0].keys()].sort()).toEqual(['adult-lock', 'adult-pin']);
    expect(first).toEqual({
      pinHash: expect.stringMatching(/^[0-9a-f]{32}:[0-9a-f]{64}$/),
      recoveryCode: expect.stringMatching(/^[0-9A-HJKMNP-TV-Z]{12}$/),
    });
    const [salt, hash] = first.pinHash.split(':');
    expect(hash).toBe(sha256(salt + PIN));
    expect(second.pinHash).not.toContain(salt);
    expect(records[0].get('adult-lock')).toBe('{"adultFailedTries":5,"lockedUntil":1788253500000}');
  });

  it('of the first release still work', async () => {
    const tablet = await classroom();
    const pinHash = '000102030405060708090a0b0c0d0e0f:baaccd52f95dd142d43773230db6722a02d65cd82362e7424d8f0352ab14ea89';
    tablet.disk.secrets.set('adult-pin', `{"pinHash":"${pinHash}","recoveryCode":"7K3M9Q2XW4TB"}`);
    tablet.disk.secrets.set('adult-lock', '{"adultFailedTries":3,"lockedUntil":null}');
    expect(await tryPin(tablet, '1234')).toEqual({ kind: 'wrong', triesLeft: 1 });
    expect(await tryPin(tablet, '2468')).toEqual(RIGHT);
    expect(await tablet.services.pin.recoveryCode()).toBe('7K3M9Q2XW4TB');
  });
});

describe('the lockout', () => {
  it('counts wrong PINs across kills, and a right one clears the count', async () => {
    const tablet = await classroom();
    for (const triesLeft of [4, 3, 2, 1]) {
      expect(await tryPin(tablet, '0000')).toEqual({ kind: 'wrong', triesLeft });
      await tablet.restart();
    }
    expect(await tryPin(tablet)).toEqual(RIGHT);
    expect(await tryPin(tablet, '0000')).toEqual({ kind: 'wrong', triesLeft: 4 });
  });

  it('refuses the right PIN for five minutes, across a restart, while students work', async () => {
    const tablet = await locked();
    expect(await tryPin(tablet)).toEqual({ kind: 'locked', msLeft: 5 * MINUTE });
    tablet.wait(5 * MINUTE - 1);
    await tablet.restart();
    await turnOf(tablet, 'Ada');
    expect((await saveNew(tablet)).text).toBe('The dog runs.');
    expect(await tryPin(tablet)).toEqual({ kind: 'locked', msLeft: 1 });
    tablet.wait(1);
    expect(await tryPin(tablet, '0000')).toEqual({ kind: 'wrong', triesLeft: 4 });
    expect(await tryPin(tablet)).toEqual(RIGHT);
  });

  it('counts each of several entries made at once', async () => {
    const tablet = await classroom();
    const verdicts = await Promise.all(['1', '2', '3', '4', '5', PIN].map((pin) => tryPin(tablet, pin)));
    expect(verdicts.map(({ kind }) => kind)).toEqual(['wrong', 'wrong', 'wrong', 'wrong', 'locked', 'locked']);
  });

  it('gives no verdict on a try that it cannot count', async () => {
    const tablet = await classroom();
    tablet.disk.refuses = (operation) => operation === 'set adult-lock';
    await expect(tryPin(tablet, '0000')).rejects.toThrow();
    await expect(tryPin(tablet)).rejects.toThrow();
  });

  it('still locks when its count cannot be read back', async () => {
    const tablet = await classroom();
    tablet.disk.refuses = (operation) => operation === 'get adult-lock';
    for (let count = 0; count < 5; count++) await tryPin(tablet, '0000');
    expect(await tryPin(tablet)).toMatchObject({ kind: 'locked' });
  });

  it('ends on time when the clock is set back', async () => {
    const tablet = await locked();
    tablet.wait(4 * MINUTE);
    tablet.time.now -= 600 * MINUTE;
    expect(await tablet.services.pin.lockedMs()).toBe(MINUTE);
    await tablet.restart();
    tablet.wait(MINUTE);
    expect(await tryPin(tablet)).toEqual(RIGHT);
  });

  it('lasts five minutes more at most when the clock is set back while the app is closed', async () => {
    const tablet = await locked();
    tablet.time.now -= 600 * MINUTE;
    await tablet.restart();
    expect(await tablet.services.pin.lockedMs()).toBe(5 * MINUTE);
    tablet.wait(5 * MINUTE);
    await tablet.restart();
    expect(await tryPin(tablet)).toEqual(RIGHT);
  });
});

describe('setting and changing', () => {
  it.each([
    [0, [true, false]],
    [1, [true, false]],
    [2, [false, true]],
  ])('leaves exactly one PIN working after a kill %i operations into a change', async (skipped, works) => {
    const tablet = await classroom();
    const code = await tablet.services.pin.recoveryCode();
    tablet.do(enter('adult'));
    tablet.disk.plan('kill', skipped);
    await tablet.do(changePin('9876', () => {}));
    await tablet.restart();
    expect([await tryPin(tablet), await tryPin(tablet, '9876')].map(({ kind }) => kind === 'right')).toEqual(works);
    expect(await tablet.services.pin.tryRecoveryCode(code)).toEqual(RIGHT);
  });

  it('is refused outside set-up and the adult area', async () => {
    const tablet = await classroom();
    await tablet.do(changePin('9876', () => {}));
    await tablet.do(setUpPin('9876'));
    expect(await tryPin(tablet)).toEqual(RIGHT);
  });

  it.each([0, 1, 2, 3, 4])('asks again after a kill %i operations into a second set-up', async (skipped) => {
    const tablet = await openTablet();
    await tablet.do(setUpPin('1111'));
    tablet.disk.secrets.clear();
    await tablet.restart();
    tablet.disk.plan('kill', skipped);
    await tablet.do(setUpPin(PIN));
    await tablet.restart();
    expect(tablet.device.area).toBe('setup');
    await tablet.do(setUpPin(PIN));
    await tablet.restart();
    expect(tablet.device.area).toBe('picker');
  });

  it('runs set-up after a reinstall that kept the old PIN and its lock', async () => {
    const old = await locked();
    const tablet = await openTablet();
    tablet.disk.secrets = old.disk.secrets;
    await tablet.restart();
    expect(tablet.device.area).toBe('setup');
    await tablet.do(setUpPin('9876'));
    expect(await tryPin(tablet)).toEqual({ kind: 'wrong', triesLeft: 4 });
    expect(await tryPin(tablet, '9876')).toEqual(RIGHT);
  });
});

describe.each([
  ['lost', undefined],
  ['garbled', '{"pinHash":'],
])('a PIN that is %s', (_, record) => {
  async function damage(tablet: Tablet) {
    tablet.disk.secrets.clear();
    if (record) tablet.disk.secrets.set('adult-pin', record);
    await tablet.restart();
  }

  it('runs set-up while there are no students', async () => {
    const tablet = await openTablet();
    await tablet.do(setUpPin(PIN));
    await damage(tablet);
    expect(tablet.device.area).toBe('setup');
  });

  it('takes the recovery code, and never set-up, once there are', async () => {
    const tablet = await classroom();
    const code = await tablet.services.pin.recoveryCode();
    await damage(tablet);
    const { pin } = tablet.services;
    expect([tablet.device.area, await pin.isReadable()]).toEqual(['picker', false]);
    await expect(tryPin(tablet)).rejects.toThrow('cannot be read');
    await expect(pin.change('9876', 'AAAAAAAAAAAA')).rejects.toThrow('not the recovery code');
    expect(await pin.tryRecoveryCode(code)).toEqual(RIGHT);
    await pin.change('9876', code.toLowerCase());
    expect([await tryPin(tablet, '9876'), await pin.recoveryCode()]).toEqual([RIGHT, code]);
  });
});

describe('the recovery code', () => {
  it('is taken in any case, with any separators, and with O, I and L for digits', async () => {
    const tablet = await classroom();
    const code = '01ABCD10XYZ1';
    tablet.disk.rows("UPDATE settings SET value = ? WHERE name = 'recoveryHash'", [`ab:${sha256(`ab${code}`)}`]);
    for (const typed of [groupedRecoveryCode(code), ' olab cdIo—xyzL\n', '０１ＡＢ.cd10/xyz1']) {
      expect(await tablet.services.pin.tryRecoveryCode(typed)).toEqual(RIGHT);
    }
    expect(await tablet.services.pin.tryRecoveryCode('01ABCD10XYZ2')).toMatchObject({ kind: 'wrong' });
  });

  it('shares its five tries and its lock with the PIN', async () => {
    const tablet = await classroom();
    const { pin } = tablet.services;
    for (const typed of ['0000', '1111', '2222']) await tryPin(tablet, typed);
    expect(await pin.tryRecoveryCode('')).toEqual({ kind: 'wrong', triesLeft: 1 });
    expect(await pin.tryRecoveryCode(PIN)).toMatchObject({ kind: 'locked' });
    expect(await pin.tryRecoveryCode(await pin.recoveryCode())).toMatchObject({ kind: 'locked' });
    expect(await tryPin(tablet)).toMatchObject({ kind: 'locked' });
  });
});
