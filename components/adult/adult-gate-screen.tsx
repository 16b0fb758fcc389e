import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NewPinForm } from '@/components/adult/new-pin-form';
import { PinPad } from '@/components/adult/pin-pad';
import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TextField } from '@/components/ui/text-field';
import { Page } from '@/components/ui/window';
import { measure, space } from '@/constants/theme';
import { useAdultGate, type AdultGate } from '@/hooks/use-adult-gate';
import { useAdultLock } from '@/hooks/use-adult-lock';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { LOCK_MS, MOST_TRIES } from '@/services/pin/lockout';

export function AdultGateScreen(): ReactElement {
  const navigation = useAppNavigation();
  const gate = useAdultGate();
  return (
    <Page title="Adult area" onBack={navigation.goBack}>
      <Box style={styles.form}>{gate.lockedMs > 0 ? <Locked ms={gate.lockedMs} /> : <GateStep gate={gate} />}</Box>
    </Page>
  );
}

function GateStep({ gate }: { gate: AdultGate }): ReactElement {
  const { step } = gate;
  switch (step.name) {
    case 'pin':
      return (
        <>
          <PinPad prompt="Enter the adult PIN" problem={gate.problem} onComplete={gate.tryPin} />
          <Button label="Forgot the PIN?" icon="key" onPress={gate.startRecovery} />
        </>
      );
    case 'unreadable':
      return (
        <EmptyState mood="oops" message="The PIN cannot be read or stored just now. The students’ work is safe.">
          <Button label="Retry" icon="refresh" tone="main" onPress={gate.refresh} />
          <Button label="Use the recovery code" icon="key" onPress={gate.startRecovery} />
        </EmptyState>
      );
    case 'recovery':
      return <RecoveryForm gate={gate} />;
    case 'newPin':
      return <RecoveredPin onChosen={(pin) => gate.choosePin(pin, step.code)} />;
  }
}

function Locked({ ms }: { ms: number }): ReactElement {
  const seconds = Math.ceil(ms / 1000);
  const left = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Box role="alert">
      <EmptyState message={`The adult area is locked for ${LOCK_MS / 60_000} minutes.`}>
        <AppText isCentered>{`There were ${MOST_TRIES} wrong entries. Students can still work.`}</AppText>
        <AppText role="timer" aria-live="off" variant="strong">{`Try again in ${left}`}</AppText>
      </EmptyState>
    </Box>
  );
}

function RecoveryForm({ gate }: { gate: AdultGate }): ReactElement {
  const [code, setCode] = useState('');
  const submit = (): void => gate.tryCode(code);
  return (
    <>
      <AppText>Type the code that you wrote down from the adult area. Then choose a new PIN. No work is lost.</AppText>
      <TextField
        label="Recovery code"
        autoCapitalize="characters"
        autoFocus
        onChangeText={setCode}
        onSubmitEditing={submit}
        problem={gate.problem}
        value={code}
      />
      <Button label="Continue" tone="main" onPress={submit} />
      <Button label="Try the PIN again" icon="lock-closed" onPress={gate.refresh} />
      <AppText variant="small" isSoft>
        Without the PIN or the code, the only way in is to clear the app’s data, which deletes every student’s work.
      </AppText>
    </>
  );
}

/** Whoever is here can set the PIN, so it closes as the adult area does. */
function RecoveredPin({ onChosen }: { onChosen: (pin: string) => void }): ReactElement {
  const navigation = useAppNavigation();
  useAdultLock(useCallback(() => navigation.goBack(), [navigation]));
  return <NewPinForm isChange onChosen={onChosen} />;
}

const styles = StyleSheet.create({
  form: { alignSelf: 'center', gap: space.lg, maxWidth: measure.dialog, width: '100%' },
});
