import { useState, type ReactElement } from 'react';

import { RecoveryCode } from '@/components/adult/recovery-code';
import { StudentDialog } from '@/components/adult/student-dialog';
import { AvatarBadge } from '@/components/ui/avatar-badge';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile, Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Page } from '@/components/ui/window';
import { target } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFirstScreenful } from '@/hooks/use-first-screenful';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { enter } from '@/store/turns';

const ROWS_IN_VIEW = 12;

export function AdultScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const profiles = useAppSelector(({ device }) => device.profiles);
  const shown = useFirstScreenful(profiles, ROWS_IN_VIEW);
  // The code comes first when a class is being set up. After that students may be looking, so it shows only if asked for.
  const [isFirstVisit] = useState(profiles.length === 0);
  const [showsCode, setShowsCode] = useState(false);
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
      {isFirstVisit && <RecoveryCode />}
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
        {!isFirstVisit && (
          <Row leading={<IconTile icon="key" />} title="Show the recovery code" onPress={() => setShowsCode(true)} />
        )}
      </Section>
      {showsCode && (
        <Dialog title="For adults only" onClose={() => setShowsCode(false)}>
          <RecoveryCode />
        </Dialog>
      )}
      {isAdding && <StudentDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
