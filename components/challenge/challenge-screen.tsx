import type { ReactElement } from 'react';

import { RoundSummary } from '@/components/challenge/round-summary';
import { TaggingView } from '@/components/challenge/tagging-view';
import { LevelUpOverlay } from '@/components/levels/level-up-overlay';
import { useAppSelector } from '@/hooks/use-store';

export function ChallengeScreen(): ReactElement | null {
  const round = useAppSelector(({ student }) => student.round);
  if (!round) return null;
  // The overlay waits until the student has left the sentence that earned it.
  const isBetweenSentences = round.phase === 'tagging' || round.phase === 'summary';
  return (
    <>
      {round.phase === 'summary' ? <RoundSummary round={round} /> : <TaggingView round={round} />}
      {isBetweenSentences && <LevelUpOverlay />}
    </>
  );
}
