import { useState, type ReactElement } from 'react';

import { ChoiceQuestion } from '@/components/practice/choice-question';
import { OrderQuestion } from '@/components/practice/order-question';
import { PLANS } from '@/components/practice/practice-tiles';
import { DrillFrame } from '@/components/ui/drill-frame';
import { MascotSays } from '@/components/ui/mascot-says';
import { ScoreSummary } from '@/components/ui/score-summary';
import { SummaryButtons } from '@/components/ui/summary-buttons';
import { Page } from '@/components/ui/window';
import { TWIG_SAYS } from '@/constants/strings';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';
import { useResultSound } from '@/hooks/use-sound';
import { useAppDispatch } from '@/hooks/use-store';
import { isComplete, isRightReply, type PracticeItem, type Reply } from '@/learning/practice/items';
import { PRACTICE_LENGTH, practiceObservations } from '@/learning/practice/session';
import { dealPractice, notePractice } from '@/store/practice-actions';

type Session = { items: PracticeItem[]; reply: Reply; results: boolean[]; isOver?: boolean };

export function PracticeScreen({ route }: ScreenProps<'Practice'>): ReactElement {
  const { plan } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const sound = useResultSound();
  const fresh = (): Session => ({ items: [dispatch(dealPractice(plan, []))], reply: [], results: [] });
  const [session, setSession] = useState(fresh);
  const { items, reply, results } = session;
  const { title } = PLANS[plan];

  if (session.isOver) {
    const buttons = (
      <SummaryButtons label="Play again" icon="refresh" onMore={() => setSession(fresh())} onDone={navigation.goBack} />
    );
    return (
      <Page title={title} onBack={navigation.goBack} footer={buttons}>
        <ScoreSummary results={results} />
      </Page>
    );
  }

  const item = items.at(-1)!;
  const isChecked = results.length === items.length;
  const wasRight = results.at(-1);
  const setReply = (next: Reply): void => setSession({ ...session, reply: next });

  function check(): void {
    const isRight = isRightReply(item, reply);
    sound(isRight);
    setSession({ ...session, results: [...results, isRight] });
    void dispatch(notePractice(practiceObservations(item, isRight)));
  }

  function next(): void {
    if (items.length === PRACTICE_LENGTH) setSession({ ...session, isOver: true });
    else setSession({ items: [...items, dispatch(dealPractice(plan, items))], reply: [], results });
  }

  return (
    <DrillFrame
      title={title}
      step={items.length}
      stepCount={PRACTICE_LENGTH}
      isStepDone={isChecked}
      onClose={navigation.goBack}
      speech={
        isChecked ? (
          <MascotSays mood={wasRight ? 'cheering' : 'oops'} text={`${wasRight ? 'Yes!' : 'Oops!'} ${item.why}`} />
        ) : (
          <MascotSays mood="thinking" text={TWIG_SAYS[item.drill]} />
        )
      }
      canGoOn={isComplete(item, reply)}
      onCheck={isChecked ? undefined : check}
      onNext={next}
    >
      {item.drill === 'order' ? (
        <OrderQuestion item={item} placed={reply} isChecked={isChecked} onChange={setReply} />
      ) : (
        <ChoiceQuestion item={item} chosen={reply[0]} isChecked={isChecked} onChoose={(label) => setReply([label])} />
      )}
    </DrillFrame>
  );
}
