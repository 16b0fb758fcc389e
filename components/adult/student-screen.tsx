import { useCallback, useState, type ReactElement } from 'react';

import { StudentDialog } from '@/components/adult/student-dialog';
import { StudentStatistics } from '@/components/adult/student-statistics';
import { SkillBars } from '@/components/levels/skill-bars';
import { AppText } from '@/components/ui/app-text';
import { AvatarBadge } from '@/components/ui/avatar-badge';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/dialog';
import { Later } from '@/components/ui/later';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Page } from '@/components/ui/window';
import { target } from '@/constants/theme';
import { LEVELS } from '@/grammar/levels';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { PERFECT_TO_PASS, WINDOW_SIZE } from '@/learning/levelling';
import { readBookmarks } from '@/services/database/bookmarks';
import { readStatistics } from '@/services/database/statistics';
import { chooseLevel, choosePace, deleteStudent, resetStudent } from '@/store/adult-actions';
import type { TaskContext } from '@/store/tasks';
import type { PaceMode } from '@/types/profile';

const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: `Level ${value}` }));

const PACE_OPTIONS: { value: PaceMode; label: string }[] = [
  { value: 'free', label: 'Free pace' },
  { value: 'assigned', label: 'Assigned pace' },
];

const PACE_NOTES: Record<PaceMode, string> = {
  free: `Moves up when ${PERFECT_TO_PASS} of the last ${WINDOW_SIZE} Challenge sentences are right on the first try.`,
  assigned: 'Only you change the level.',
};

export function StudentScreen({ route }: ScreenProps<'Student'>): ReactElement | null {
  const { profileId } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const student = useAppSelector(({ device }) => device.profiles.find(({ id }) => id === profileId));
  const [dialog, setDialog] = useState<'rename' | 'reset' | 'delete'>();
  const [progress, reload] = useQuery(
    useCallback(
      ({ database }: TaskContext) =>
        database.read((sql) => Promise.all([readStatistics(sql, profileId), readBookmarks(sql, profileId)])),
      [profileId],
    ),
  );
  if (!student) return null;

  const { displayName, avatar, level, paceMode } = student;
  const close = (): void => setDialog(undefined);
  const closeThen = (next: () => void) => (): void => {
    close();
    next();
  };

  return (
    <Page title={displayName} onBack={navigation.goBack} action={<AvatarBadge avatar={avatar} size={target.child} />}>
      <Section title="Level and pace">
        <Segments
          label="Level"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={(value) => dispatch(chooseLevel(profileId, value))}
        />
        <Segments
          label="Pace"
          options={PACE_OPTIONS}
          value={paceMode}
          onChange={(value) => dispatch(choosePace(profileId, value))}
        />
        <AppText variant="small" isSoft>
          {PACE_NOTES[paceMode]}
        </AppText>
      </Section>
      {progress && (
        <>
          <StudentStatistics statistics={progress[0]} />
          <Later>
            <Section title="Level 1 skills">
              <SkillBars memory={progress[1].memory} />
            </Section>
          </Later>
        </>
      )}
      <Section title="Profile">
        <Button label="Rename" icon="create" onPress={() => setDialog('rename')} />
        <Button label="Reset progress" icon="refresh" onPress={() => setDialog('reset')} />
        <Button label="Delete student" icon="trash" tone="danger" onPress={() => setDialog('delete')} />
      </Section>

      {dialog === 'rename' && <StudentDialog student={student} onClose={close} />}
      {dialog === 'reset' && (
        <ConfirmDialog
          title="Reset progress?"
          message={`${displayName} goes back to Level 1, and their attempts and skills are cleared. Their sentences stay.`}
          action="Reset"
          onConfirm={() => dispatch(resetStudent(profileId, closeThen(reload)))}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title="Delete student?"
          message={`This deletes ${displayName} with all their sentences, attempts and gallery entries. It cannot be undone.`}
          action="Delete"
          onConfirm={() => dispatch(deleteStudent(profileId, closeThen(navigation.goBack)))}
          onClose={close}
        />
      )}
    </Page>
  );
}
