import type { ReactElement } from 'react';

import { GalleryShare } from '@/components/sentences/gallery-share';
import { Dialog } from '@/components/ui/dialog';
import { MascotSays } from '@/components/ui/mascot-says';
import { SentenceScene } from '@/components/ui/scene';
import { SentenceText } from '@/components/ui/sentence-text';
import { SummaryButtons } from '@/components/ui/summary-buttons';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { closeWorkbench, openWorkbench, shareJustSaved } from '@/store/create-actions';
import type { SavedSentence } from '@/types/sentence';

export function SavedDialog({ sentence, idea }: { sentence: SavedSentence; idea: string }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { text, structure } = sentence;
  const startNext = (): void => dispatch(openWorkbench());

  function finish(): void {
    dispatch(closeWorkbench());
    navigation.goBack();
  }

  return (
    <Dialog
      title="Saved!"
      onClose={startNext}
      footer={<SummaryButtons label="New sentence" icon="add" onMore={startNext} onDone={finish} />}
    >
      {structure && <SentenceScene tree={structure.tree} height={112} />}
      <SentenceText text={text} />
      <GalleryShare sentence={sentence} onShare={() => dispatch(shareJustSaved())} />
      <MascotSays mood="cheering" text={idea} isCompact />
    </Dialog>
  );
}
