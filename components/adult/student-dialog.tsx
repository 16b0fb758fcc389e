import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { AvatarBadge } from '@/components/ui/avatar-badge';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Key } from '@/components/ui/key';
import { surfaces } from '@/components/ui/surfaces';
import { TextField } from '@/components/ui/text-field';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { isSameName, nameProblem } from '@/learning/student-name';
import { addStudent, renameStudent } from '@/store/adult-actions';
import { AVATARS, type Avatar, type Profile } from '@/types/profile';

/** Without `student` it adds one. */
type Props = { student?: Profile; onClose: () => void };

export function StudentDialog({ student, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const profiles = useAppSelector(({ device }) => device.profiles);
  const [displayName, setDisplayName] = useState(student?.displayName ?? '');
  const [avatar, setAvatar] = useState<Avatar>(student?.avatar ?? AVATARS[profiles.length % AVATARS.length]);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const problem = nameProblem(displayName);
  const hasNamesake = profiles.some((other) => other.id !== student?.id && isSameName(other.displayName, displayName));

  function submit(): void {
    setWasSubmitted(true);
    if (problem) return;
    const identity = { displayName, avatar };
    void dispatch(student ? renameStudent({ ...identity, id: student.id }, onClose) : addStudent(identity, onClose));
  }

  return (
    <Dialog title={student ? 'Rename student' : 'New student'} isPinned onClose={onClose}>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoFocus
        onChangeText={setDisplayName}
        onSubmitEditing={submit}
        problem={wasSubmitted || displayName.trim() !== '' ? problem : undefined}
        returnKeyType="done"
        value={displayName}
      />
      {hasNamesake && (
        <AppText role="status" aria-live="polite" variant="small">
          Another student has this name. An initial or a different avatar will help them find their own tile.
        </AppText>
      )}
      <Box role="group" aria-label="Avatar" style={surfaces.wrap}>
        {AVATARS.map((each) => (
          <Key
            key={each}
            label={`${each.replace('-', ' ')} avatar`}
            isSelected={each === avatar}
            onPress={() => setAvatar(each)}
          >
            <AvatarBadge avatar={each} size={each === avatar ? 44 : 36} />
          </Key>
        ))}
      </Box>
      <Button label={student ? 'Save' : 'Add'} icon="checkmark" tone="main" onPress={submit} />
    </Dialog>
  );
}
