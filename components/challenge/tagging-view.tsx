import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Reveal } from '@/components/challenge/reveal';
import { TagPalette } from '@/components/challenge/tag-palette';
import { WordChip } from '@/components/challenge/word-chip';
import { IS_LARGE_TEXT, TEXT_SCALE } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Tool } from '@/components/ui/button';
import { DrillFrame } from '@/components/ui/drill-frame';
import { HearButton } from '@/components/ui/hear-button';
import { Icon } from '@/components/ui/icon';
import { Later } from '@/components/ui/later';
import { MascotSays } from '@/components/ui/mascot-says';
import { resultOf } from '@/components/ui/result-mark';
import { SentenceScene } from '@/components/ui/scene';
import { surfaces } from '@/components/ui/surfaces';
import { measure, space } from '@/constants/theme';
import type { Tag } from '@/grammar/tagging';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useResultSound, useSay } from '@/hooks/use-sound';
import { useAppDispatch } from '@/hooks/use-store';
import { useViewport } from '@/hooks/use-viewport';
import { challengeLine, checkedTag, nextToTag } from '@/learning/challenge-coach';
import { canCheck, openIndexes, ROUND_LENGTH, sentenceNumber, withTag } from '@/learning/round';
import { textOf } from '@/learning/scoring';
import { check, nextSentence, skipCorrection, tagWord } from '@/store/challenge-actions';
import type { Round } from '@/types/challenge';

const FEW_WORDS = 5;
const CROWDED_ZOOM = 0.76;

export function TaggingView({ round }: { round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const say = useSay();
  const cheer = useResultSound();
  const { width, isShort, zoom } = useViewport();
  const { item, phase, tags } = round;
  const isRevealed = phase === 'revealed';
  const hasScene = item.level === 1 && !isRevealed && !isShort;
  const isCrowded = isShort || TEXT_SCALE > 1 || item.tokens.length > FEW_WORDS;
  const hearButton = <HearButton text={textOf(item.tokens)} />;

  // A selection belongs to one phase of one sentence; a new phase starts at its first waiting word.
  const moment = `${item.id} ${phase}`;
  const [choice, setChoice] = useState<{ moment: string; index: number }>();
  const selected = choice?.moment === moment ? choice.index : (nextToTag(round, -1) ?? openIndexes(round).at(-1));

  function select(index: number): void {
    say(item.tokens[index].text);
    if (isRevealed || openIndexes(round).includes(index)) setChoice({ moment, index });
  }

  function give(tag: Tag): void {
    if (selected === undefined) return;
    say(tag);
    void dispatch(tagWord(selected, tag));
    setChoice({ moment, index: nextToTag(withTag(round, selected, tag), selected) ?? selected });
  }

  // On a phone a long sentence would push the tags off the screen. With large text they would fill it instead.
  const areTagsPinned = item.level > 1 && width < measure.dialog && !IS_LARGE_TEXT;
  const palette = !isRevealed && <TagPalette isBrief={areTagsPinned && isShort} onTag={give} />;

  return (
    <DrillFrame
      title="Challenge"
      step={sentenceNumber(round)}
      stepCount={ROUND_LENGTH}
      scrollKey={moment}
      isStepDone={phase !== 'tagging'}
      onClose={navigation.goBack}
      speech={
        <MascotSays
          {...challengeLine(round, selected)}
          size={isShort || phase === 'correcting' ? 48 : 72}
          action={
            phase === 'correcting' && (
              <Tool label="Show me" sign={<Icon name="eye" />} onPress={() => dispatch(skipCorrection())} />
            )
          }
        />
      }
      pinned={areTagsPinned && palette}
      showsFoot={areTagsPinned && phase === 'tagging' && (selected ?? 0) >= item.tokens.length / 2}
      canGoOn={isRevealed || canCheck(round)}
      onCheck={isRevealed ? undefined : () => dispatch(check(cheer))}
      onNext={() => dispatch(nextSentence())}
    >
      <Box style={[surfaces.paper, styles.sentence]}>
        {hasScene && (
          <Box style={surfaces.row}>
            <Box style={surfaces.fill}>
              <SentenceScene tree={item.tree} height={96 * zoom} />
            </Box>
            {hearButton}
          </Box>
        )}
        <Box
          role="group"
          aria-label={`Sentence: ${textOf(item.tokens)}`}
          style={[surfaces.wrap, styles.chips, isCrowded && zoom === 1 && styles.prose]}
        >
          {item.tokens.map((word, index) => {
            const isRight = checkedTag(round, index);
            return (
              <WordChip
                key={index}
                word={word}
                isLast={index === item.tokens.length - 1}
                tag={tags[index]}
                result={isRight === undefined ? undefined : resultOf(isRight)}
                isSelected={index === selected}
                zoom={isCrowded ? zoom * CROWDED_ZOOM : zoom}
                onPress={() => select(index)}
              />
            );
          })}
          {!hasScene && !isRevealed && hearButton}
        </Box>
      </Box>
      {!areTagsPinned && palette}
      {isRevealed && (
        <Later>
          <Reveal round={round} />
        </Later>
      )}
    </DrillFrame>
  );
}

const styles = StyleSheet.create({
  sentence: { gap: space.md, padding: space.sm, paddingVertical: space.md },
  chips: { alignItems: 'center', rowGap: space.md },
  prose: { columnGap: 6, justifyContent: 'flex-start', rowGap: space.md },
});
