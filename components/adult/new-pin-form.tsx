import { useState, type ReactElement } from 'react';

import { PinPad } from '@/components/adult/pin-pad';
import { PIN_LENGTH } from '@/services/pin/adult-pin';

export function NewPinForm({ onChosen }: { onChosen: (pin: string) => void }): ReactElement {
  const [first, setFirst] = useState<string>();
  const [problem, setProblem] = useState<string>();

  function take(pin: string): void {
    setFirst(first === undefined ? pin : undefined);
    setProblem(first === undefined || pin === first ? undefined : 'Those PINs did not match. Start again.');
    if (pin === first) onChosen(pin);
  }

  const prompt = first === undefined ? `Choose a ${PIN_LENGTH}-digit adult PIN` : 'Enter the same PIN again';
  return <PinPad prompt={prompt} problem={problem} onComplete={take} />;
}
