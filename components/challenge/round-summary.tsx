import type { ReactElement } from 'react';

import { MissedSentence } from '@/components/challenge/missed-sentence';
import { LevelProgress } from '@/components/levels/level-progress';
import { PracticeTiles } from '@/components/practice/practice-tiles';
import { ScoreSummary } from '@/components/ui/score-summary';
import { Section } from '@/components/ui/section';
import { SummaryButtons } from '@/components/ui/summary-buttons';
import { Page } from '@/components/ui/window';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { practiceAfter } from '@/learning/practice/session';
import { isPerfect } from '@/learning/scoring';
import { leaveSummary } from '@/store/challenge-actions';
import type { Round } from '@/types/challenge';

export function RoundSummary({ round }: { round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const misses = round.outcomes.filter((outcome) => !isPerfect(outcome));

  function finish(): void {
    navigation.goBack();
    void dispatch(leaveSummary(false));
  }

  return (
    <Page
      title="Round summary"
      onBack={finish}
      footer={
        <SummaryButtons label="Play again" icon="refresh" onMore={() => dispatch(leaveSummary(true))} onDone={finish} />
      }
    >
      <ScoreSummary results={round.outcomes.map(isPerfect)} />
      <LevelProgress />
      {round.item.level === 1 && <PracticeTiles title="Try next" plans={practiceAfter(round.outcomes)} />}
      {misses.length > 0 && (
        <Section title="Look again">
          {misses.map((outcome, index) => (
            <MissedSentence key={index} outcome={outcome} />
          ))}
        </Section>
      )}
    </Page>
  );
}
