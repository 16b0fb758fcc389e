import type { ReactElement } from 'react';

import { MissedSentence } from '@/components/challenge/missed-sentence';
import { AppText } from '@/components/ui/app-text';
import { Later } from '@/components/ui/later';
import { Meter } from '@/components/ui/meter';
import { Section } from '@/components/ui/section';
import { TAGS } from '@/grammar/tags';
import type { Statistics, Tally } from '@/services/database/statistics';

function percent({ right, total }: Tally): string {
  return `${Math.round((100 * right) / total)}% (${right} of ${total})`;
}

export function StudentStatistics({ statistics }: { statistics: Statistics }): ReactElement {
  const { sentences, byTag, latestMisses } = statistics;
  if (sentences.total === 0) {
    return (
      <Section title="Challenge">
        <AppText isSoft>No attempts yet. They appear here after the first Challenge sentence.</AppText>
      </Section>
    );
  }
  return (
    <>
      <Section title="Challenge">
        <AppText>{`Attempts: ${sentences.total}`}</AppText>
        <AppText>{`Right on the first try: ${percent(sentences)}`}</AppText>
        {TAGS.map((tag) => {
          const { right, total } = byTag[tag];
          return (
            <Meter
              key={tag}
              category={tag}
              fraction={total && right / total}
              figure={total ? percent(byTag[tag]) : 'Not met yet'}
            />
          );
        })}
      </Section>
      <Section title="Latest missed sentences">
        {latestMisses.length === 0 && <AppText isSoft>None missed.</AppText>}
        <Later>
          {latestMisses.map((outcome, index) => (
            <MissedSentence key={index} outcome={outcome} />
          ))}
        </Later>
      </Section>
    </>
  );
}
