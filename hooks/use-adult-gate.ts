import { useCallback, useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '@/hooks/use-store';
import type { AdultPin } from '@/services/pin/adult-pin';
import type { Verdict } from '@/services/pin/lockout';
import { cleanRecoveryCode, RECOVERY_CODE_LENGTH } from '@/services/pin/recovery-code';
import { enter } from '@/store/turns';

type Step = { name: 'pin' | 'unreadable' | 'recovery' } | { name: 'newPin'; code: string };
type GateState = { step: Step; problem?: string; lockedMs: number };

export type AdultGate = GateState & {
  refresh(): void;
  startRecovery(): void;
  tryPin(digits: string): void;
  tryCode(typed: string): void;
  choosePin(digits: string, code: string): void;
};

function refusal(verdict: Exclude<Verdict, { kind: 'right' }>, what: string): Partial<GateState> {
  if (verdict.kind === 'locked') return { lockedMs: verdict.msLeft, problem: undefined };
  return {
    problem: `That is not the ${what}. ${verdict.triesLeft} ${verdict.triesLeft === 1 ? 'try' : 'tries'} left.`,
  };
}

/** The way into the adult area. A failure stays on this screen: a Retry left behind would hold the PIN for anyone. */
export function useAdultGate(): AdultGate {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<GateState>({ step: { name: 'pin' }, lockedMs: 0 });
  const queue = useRef(Promise.resolve());
  const isOnScreen = useRef(true);
  useEffect(() => {
    isOnScreen.current = true;
    return () => void (isOnScreen.current = false);
  }, []);

  const run = useCallback(
    (work: (pin: AdultPin) => Promise<Partial<GateState> | 'open'>): void => {
      // One at a time, so that quick entries are each counted.
      queue.current = queue.current
        .then(() => dispatch((_, __, { pin }) => work(pin)))
        .catch((): Partial<GateState> => ({ step: { name: 'unreadable' }, problem: undefined }))
        .then((change) => {
          if (change !== 'open') setState((old) => ({ ...old, ...change }));
          // The adult may have gone while the keystore was answering.
          else if (isOnScreen.current) dispatch(enter('adult'));
        });
    },
    [dispatch],
  );

  const refresh = useCallback(() => {
    run(async (pin) => ({
      step: { name: (await pin.isReadable()) ? 'pin' : 'unreadable' },
      lockedMs: await pin.lockedMs(),
      problem: undefined,
    }));
  }, [run]);
  useEffect(refresh, [refresh]);

  const isLocked = state.lockedMs > 0;
  useEffect(() => {
    if (!isLocked) return undefined;
    const timer = setInterval(() => run(async (pin) => ({ lockedMs: await pin.lockedMs() })), 1000);
    return () => clearInterval(timer);
  }, [isLocked, run]);

  return {
    ...state,
    refresh,
    startRecovery: () => run(async () => ({ step: { name: 'recovery' }, problem: undefined })),
    tryPin: (digits) =>
      run(async (pin) => {
        const verdict = await pin.tryPin(digits);
        return verdict.kind === 'right' ? 'open' : refusal(verdict, 'PIN');
      }),
    tryCode: (code) =>
      run(async (pin) => {
        if (cleanRecoveryCode(code).length !== RECOVERY_CODE_LENGTH) {
          return { problem: `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits.` };
        }
        const verdict = await pin.tryRecoveryCode(code);
        return verdict.kind === 'right' ? { step: { name: 'newPin', code } } : refusal(verdict, 'recovery code');
      }),
    choosePin: (digits, code) => run((pin) => pin.change(digits, code).then(() => 'open')),
  };
}
