import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CarriedWord } from '@/components/create/carried-word';
import { EditTools } from '@/components/create/edit-tools';
import { SavedDialog } from '@/components/create/saved-dialog';
import { SentenceBar } from '@/components/create/sentence-bar';
import { TreeCanvas, type CanvasHandle } from '@/components/create/tree-canvas';
import { useWordDrag } from '@/components/create/use-word-drag';
import { WordDrawer } from '@/components/create/word-drawer';
import { Box } from '@/components/ui/base/box';
import { Scroller } from '@/components/ui/base/scroller';
import { Tool } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { MascotSays } from '@/components/ui/mascot-says';
import { SoundSwitch } from '@/components/ui/sound-switch';
import { surfaces } from '@/components/ui/surfaces';
import { Window } from '@/components/ui/window';
import { colors, space } from '@/constants/theme';
import { clashingNodes, judge } from '@/grammar/rules/judge';
import { wordSentence } from '@/grammar/wording';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useResultSound, useSay } from '@/hooks/use-sound';
import { useAppDispatch, useAppSelector, useStudent } from '@/hooks/use-store';
import { useViewport } from '@/hooks/use-viewport';
import { createLine } from '@/learning/create-coach';
import { save } from '@/store/create-actions';
import { edit, mend, placeWord, selectEditor, selectNode } from '@/store/editor-actions';

export function CreateScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const say = useSay();
  const sound = useResultSound();
  const { level } = useStudent();
  const { isWide, isShort } = useViewport();
  const justSaved = useAppSelector(({ student }) => student.justSaved);
  const isEdit = useAppSelector(({ student }) => student.workbench?.isEdit === true);
  const editor = useAppSelector(selectEditor);
  const canvas = useRef<CanvasHandle>(null);

  const { sentence, focus } = editor;
  const verdict = judge(sentence);
  const clashingIds = clashingNodes(sentence, verdict);
  const { mend: fix, ...line } = createLine(editor, verdict);

  const { carried, finger, drag } = useWordDrag((word, point) => {
    const node = point && canvas.current?.nodeUnder(point);
    if (node || !point) void dispatch(placeWord(word, node?.id));
  });
  const select = useCallback((id: string) => void dispatch(selectNode(id)), [dispatch]);

  function celebrate(text: string): void {
    sound(true);
    say(text);
  }

  const speech = (
    <Box style={styles.inset}>
      <MascotSays
        {...line}
        size={isWide && !isShort ? 72 : 48}
        isCompact={isWide}
        action={
          fix && (
            <Tool label="Fix it" sign={<Icon name="build" />} fill={colors.mint} onPress={() => dispatch(mend(fix))} />
          )
        }
      />
    </Box>
  );
  const tools = <EditTools editor={editor} level={level} wraps={isWide} />;

  return (
    <GestureHandlerRootView style={surfaces.fill}>
      <Window title={isEdit ? 'Edit' : 'Create'} onBack={navigation.goBack} action={<SoundSwitch />}>
        <Scroller tabIndex={-1} bounces={false} contentContainerStyle={styles.page}>
          <Box style={[styles.work, isWide && styles.beside]}>
            <TreeCanvas
              ref={canvas}
              sentence={sentence}
              hasPictures={level === 1}
              selectedId={focus.nodeId}
              clashingIds={clashingIds}
              onSelect={select}
              onRemove={(nodeId) => dispatch(edit({ type: 'remove', nodeId }))}
            />
            {isWide && (
              <Box style={styles.side}>
                {speech}
                {tools}
              </Box>
            )}
          </Box>
          <Box style={styles.under}>
            <Box style={styles.inset}>
              <SentenceBar
                wording={wordSentence(sentence)}
                clashingIds={clashingIds}
                canSave={verdict.problems.length === 0}
                onSave={() => dispatch(save(celebrate))}
              />
            </Box>
            {!isWide && speech}
            {!isWide && tools}
          </Box>
          <WordDrawer level={level} drag={drag} />
        </Scroller>
      </Window>
      {carried && <CarriedWord word={carried} finger={finger} />}
      {justSaved && <SavedDialog {...justSaved} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.paper, flexGrow: 1 },
  work: { flexGrow: 1 },
  beside: { flexDirection: 'row' },
  side: { gap: space.md, justifyContent: 'center', paddingVertical: space.xs, width: 380 },
  under: { gap: space.xs, paddingBottom: space.xs },
  inset: { paddingHorizontal: space.sm },
});
