import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StudentDialog } from '@/components/adult/student-dialog';
import { AppText } from '@/components/ui/app-text';
import { AvatarBadge } from '@/components/ui/avatar-badge';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile, Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { surfaces } from '@/components/ui/surfaces';
import { Page } from '@/components/ui/window';
import { colors, target } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFirstScreenful } from '@/hooks/use-first-screenful';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useQuery } from '@/hooks/use-query';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { groupedRecoveryCode } from '@/services/pin/recovery-code';
import type { TaskContext } from '@/store/tasks';
import { enter } from '@/store/turns';

const ROWS_IN_VIEW = 12;

const loadRecoveryCode = ({ pin }: TaskContext): Promise<string> => pin.recoveryCode();

export function AdultScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const profiles = useAppSelector(({ device }) => device.profiles);
  const shown = useFirstScreenful(profiles, ROWS_IN_VIEW);
  const [recoveryCode] = useQuery(loadRecoveryCode);
  const [isAdding, setIsAdding] = useState(false);
  const leave = (): void => dispatch(enter('picker'));
  useHardwareBack(leave);

  return (
    <Page
      title="Adult area"
      backLabel="Leave the adult area"
      onBack={leave}
      footer={<Button label="Add student" icon="add" tone="main" onPress={() => setIsAdding(true)} />}
    >
      <Section title="Students">
        {profiles.length === 0 && <EmptyState mood="waving" message="No students yet. Add the first one below." />}
        {shown.map(({ id, avatar, displayName, level, paceMode }) => (
          <Row
            key={id}
            leading={<AvatarBadge avatar={avatar} size={target.adult} />}
            title={displayName}
            detail={`Level ${level} · ${paceMode === 'free' ? 'Free' : 'Assigned'} pace`}
            onPress={() => navigation.navigate('Student', { profileId: id })}
          />
        ))}
      </Section>
      <Section title="This device">
        <Row
          leading={<IconTile icon="images" />}
          title="Gallery moderation"
          onPress={() => navigation.navigate('Moderation')}
        />
        <Row
          leading={<IconTile icon="lock-closed" />}
          title="Change PIN"
          onPress={() => navigation.navigate('ChangePin')}
        />
        <Box style={[surfaces.card, styles.recovery]}>
          <AppText variant="strong">Recovery code</AppText>
          <AppText selectable variant="heading">
            {recoveryCode ? groupedRecoveryCode(recoveryCode) : ' '}
          </AppText>
          <AppText variant="small">
            Write it down and keep it from students. It is the only way to reset a forgotten PIN.
          </AppText>
        </Box>
      </Section>
      {isAdding && <StudentDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  recovery: { backgroundColor: colors.paleSun, gap: 2 },
});
