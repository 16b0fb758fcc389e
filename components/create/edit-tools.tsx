import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TenseDialog, tenseName } from '@/components/create/tense-dialog';
import { TEXT_SCALE } from '@/components/ui/app-text';
import { Tool } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import type { KeyProps } from '@/components/ui/key';
import { Picture } from '@/components/ui/picture';
import { Strip } from '@/components/ui/strip';
import type { Level } from '@/grammar/entries';
import { useAppDispatch } from '@/hooks/use-store';
import { useViewport } from '@/hooks/use-viewport';
import { nounTools } from '@/learning/create-tools';
import { redone, undone, type Editor } from '@/learning/editor';
import { changeEditor, removeSelected, startOver, swapPronoun, switchNumber } from '@/store/editor-actions';

type Props = { editor: Editor; level: Level; wraps: boolean };

function IconTool({ icon, ...props }: KeyProps & { icon: IconName; caption?: string }): ReactElement {
  const { isWide } = useViewport();
  return <Tool sign={<Icon name={icon} />} style={isWide ? styles.wrapped : styles.tool} {...props} />;
}

export function EditTools({ editor, level, wraps }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isChoosingTense, setIsChoosingTense] = useState(false);
  const { sentence, focus, past, future } = editor;
  const { number, swap } = nounTools(sentence, focus);
  const isMany = number?.edit.number !== 'sg';
  const numberSign =
    number?.picture === undefined ? (
      <Icon name={isMany ? 'apps' : 'square'} />
    ) : (
      <Picture name={number.picture} isMany={isMany} size={26} />
    );

  return (
    <Strip label="Tools" wraps={wraps}>
      <Tool
        label={isMany ? 'Make it many' : 'Make it one'}
        caption={isMany ? 'Many' : 'One'}
        sign={numberSign}
        style={wraps ? styles.wrapped : styles.tool}
        disabled={!number}
        onPress={() => dispatch(switchNumber())}
      />
      <IconTool
        label={swap?.type === 'swapBack' ? 'Swap back to the noun' : 'Swap for a pronoun'}
        caption="Swap"
        icon="swap-horizontal"
        disabled={!swap}
        onPress={() => dispatch(swapPronoun())}
      />
      <IconTool
        label={`Tense: ${tenseName(sentence)}`}
        caption={tenseName({ ...sentence, progressive: false })}
        icon="time"
        onPress={() => setIsChoosingTense(true)}
      />
      <IconTool label="Remove" icon="trash" onPress={() => dispatch(removeSelected())} />
      <IconTool
        label="Undo"
        icon="arrow-undo"
        repeats
        disabled={past.length === 0}
        onPress={() => dispatch(changeEditor(undone))}
      />
      <IconTool
        label="Redo"
        icon="arrow-redo"
        repeats
        disabled={future.length === 0}
        onPress={() => dispatch(changeEditor(redone))}
      />
      <IconTool label="Start over" icon="refresh" onPress={() => dispatch(startOver())} />
      {isChoosingTense && <TenseDialog sentence={sentence} level={level} onClose={() => setIsChoosingTense(false)} />}
    </Strip>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1 },
  wrapped: { flexBasis: 72 * TEXT_SCALE, flexGrow: 1 },
});
