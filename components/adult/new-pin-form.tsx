import { useState, type ReactElement } from 'react';

import { PinPad } from '@/components/adult/pin-pad';
import { PIN_LENGTH } from '@/services/pin/adult-pin';

type Props = { isChange?: boolean; onChosen: (pin: string) => void };

export function NewPinForm({ isChange, onChosen }: Props): ReactElement {
  const [first, setFirst] = useState<string>();
  const [problem, setProblem] = useState<string>();

  function take(pin: string): void {
    setFirst(first === undefined ? pin : undefined);
    setProblem(first === undefined || pin === first ? undefined : 'Those PINs did not match. Start again.');
    if (pin === first) onChosen(pin);
  }

  const request = isChange ? `Choose a new ${PIN_LENGTH}-digit PIN` : `Choose a ${PIN_LENGTH}-digit adult PIN`;
  const prompt = first === undefined ? request : 'Enter the same PIN again';
  return <PinPad prompt={prompt} problem={problem} onComplete={take} />;
}
