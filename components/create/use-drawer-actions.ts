import type { Category, Entry } from '@/grammar/entries';
import type { OptionalPart } from '@/grammar/offers';
import { useSay } from '@/hooks/use-sound';
import { useAppDispatch } from '@/hooks/use-store';
import { focusOnCategory } from '@/learning/create-focus';
import type { Editor } from '@/learning/editor';
import { edit, moveFocus } from '@/store/create-actions';
import type { Thunk } from '@/store/store';

export type DrawerActions = {
  /** Into the selected slot, unless the word was dropped on another. */
  place: (word: Entry, nodeId?: string) => void;
  showCategory: (category: Category) => void;
  add: (part: OptionalPart) => void;
};

/** Each reads the selection when it is called, so none changes with an edit and the drawer is not redrawn for it. */
export function useDrawerActions(): DrawerActions {
  const dispatch = useAppDispatch();
  const say = useSay();

  function act(action: (editor: Editor) => Thunk<Promise<void>>): void {
    dispatch((_, getState) => {
      const editor = getState().student.workbench?.editor;
      if (editor) void dispatch(action(editor));
    });
  }

  return {
    place: (word, nodeId) => {
      say(word.lemma);
      act(({ focus }) => edit({ type: 'place', nodeId: nodeId ?? focus.nodeId, lexId: word.id }));
    },
    showCategory: (category) =>
      act(({ sentence, focus }) => moveFocus(focusOnCategory(sentence.tree, focus, category))),
    add: (part) => act(({ focus }) => edit({ type: 'add', nodeId: focus.nodeId, part })),
  };
}
