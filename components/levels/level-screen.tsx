import type { ReactElement } from 'react';

import { FirstLevelActivities } from '@/components/levels/first-level-activities';
import { UnlockList } from '@/components/levels/unlock-list';
import { SentencePanel } from '@/components/sentences/sentence-panel';
import { AppText } from '@/components/ui/app-text';
import { Later } from '@/components/ui/later';
import { Section } from '@/components/ui/section';
import { Page } from '@/components/ui/window';
import { STANDARDS } from '@/constants/standards';
import { LEVEL_TABLE } from '@/grammar/levels';
import { readNotation } from '@/grammar/notation';
import { wordSentence } from '@/grammar/wording';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';

export function LevelScreen({ route }: ScreenProps<'Level'>): ReactElement {
  const { level } = route.params;
  const navigation = useAppNavigation();
  const structure = readNotation(LEVEL_TABLE[level].example);
  const about = (
    <>
      <Section title="What it adds">
        <UnlockList level={level} />
      </Section>
      <Section title="Example">
        <SentencePanel sentence={{ structure, level, text: wordSentence(structure).text }} />
      </Section>
      <Section title="Common Core standards that it practices">
        <AppText variant="small">
          {[...STANDARDS[level], ...STANDARDS.all].map(({ code, skill }) => `${code} · ${skill}`).join('\n')}
        </AppText>
      </Section>
    </>
  );
  return (
    <Page title={`Level ${level}: ${LEVEL_TABLE[level].title}`} onBack={navigation.goBack}>
      {level === 1 ? (
        <>
          <FirstLevelActivities />
          <Later>{about}</Later>
        </>
      ) : (
        about
      )}
    </Page>
  );
}
