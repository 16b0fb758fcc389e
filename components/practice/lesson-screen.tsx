import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LessonCardView } from '@/components/practice/lesson-card-view';
import { PracticeTiles } from '@/components/practice/practice-tiles';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { DrillFrame } from '@/components/ui/drill-frame';
import { MascotSays } from '@/components/ui/mascot-says';
import { surfaces } from '@/components/ui/surfaces';
import { Page } from '@/components/ui/window';
import { PARTS_OF_SPEECH, TWIG_SAYS } from '@/constants/strings';
import { space } from '@/constants/theme';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';
import { useResultSound, useSay } from '@/hooks/use-sound';
import { useAppDispatch } from '@/hooks/use-store';
import { faceText, lessonSteps } from '@/learning/lessons';
import { DRILL_FOR_SKILL } from '@/learning/practice/session';
import { finishLesson } from '@/store/practice-actions';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement {
  const { skill } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const say = useSay();
  const sound = useResultSound();
  const [{ index, turned }, setPlace] = useState({ index: 0, turned: [] as number[] });
  const steps = lessonSteps(skill);
  const title = PARTS_OF_SPEECH[skill].plural;

  if (index === steps.length) {
    return (
      <Page
        title={title}
        onBack={navigation.goBack}
        footer={<Button label="Done" icon="checkmark" tone="main" onPress={navigation.goBack} />}
      >
        <MascotSays mood="cheering" size={120} text={TWIG_SAYS.lessonDone} />
        <PracticeTiles title="Try next" plans={[DRILL_FOR_SKILL[skill]]} />
      </Page>
    );
  }

  const { task, cards, say: instruction } = steps[index];
  const waiting = cards.findIndex(({ isRight }, place) => isRight && !turned.includes(place));
  const isDone = waiting === -1;
  const wasMissed = !isDone && turned.some((place) => !cards[place].isRight);

  function turn(place: number): void {
    if (task === 'find' && !isDone) sound(cards[place].isRight);
    say(faceText(cards[place].back));
    if (!isDone) setPlace({ index, turned: [...turned, place] });
  }

  function next(): void {
    if (index + 1 === steps.length) void dispatch(finishLesson(skill));
    setPlace({ index: index + 1, turned: [] });
  }

  return (
    <DrillFrame
      title={title}
      step={index + 1}
      stepCount={steps.length}
      isStepDone={isDone}
      onClose={navigation.goBack}
      speech={
        <MascotSays
          mood={isDone ? 'cheering' : wasMissed ? 'oops' : 'happy'}
          text={
            isDone && task === 'find'
              ? TWIG_SAYS.foundIt
              : wasMissed
                ? `${TWIG_SAYS.tryAgain} ${instruction}`
                : instruction
          }
        />
      }
      canGoOn={isDone}
      onNext={next}
    >
      <Box role="group" aria-label="Cards" style={[surfaces.wrap, styles.cards]}>
        {cards.map((card, place) => (
          <LessonCardView
            key={place}
            card={card}
            isTurned={turned.includes(place)}
            isPointedAt={task === 'explore' && place === waiting}
            onPress={() => turn(place)}
          />
        ))}
      </Box>
    </DrillFrame>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md, paddingTop: space.xs },
});
