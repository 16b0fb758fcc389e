import { useCallback, useRef, useState } from 'react';

import { NOTICES } from '@/constants/strings';
import { useQuery } from '@/hooks/use-query';
import { useAppDispatch } from '@/hooks/use-store';
import { listSentences, type SentenceList } from '@/services/database/sentence-lists';
import { inBackground, type TaskContext } from '@/store/tasks';
import type { ListedSentence } from '@/types/sentence';

const PAGE_SIZE = 20;

export type PagedSentences = { sentences: ListedSentence[] | undefined; loadMore: () => void; reload: () => void };

export function useSentenceList(list: SentenceList): PagedSentences {
  const dispatch = useAppDispatch();
  const shownCount = useRef(PAGE_SIZE);
  // Reloading reads as far as was shown, so the list keeps its place.
  const load = useCallback(
    ({ database, profileId }: TaskContext) =>
      database.read((sql) => listSentences(sql, list, { profileId, count: shownCount.current })),
    [list],
  );
  const [first, reload] = useQuery(load);
  const [extended, setExtended] = useState<{ first: ListedSentence[]; all: ListedSentence[] }>();
  const sentences = first && extended?.first === first ? extended.all : first;

  function loadMore(): void {
    if (!first || !sentences || sentences.length < PAGE_SIZE) return;
    const before = sentences.at(-1)!.position;
    void dispatch(
      inBackground(async ({ database, profileId }) => {
        const page = await database.read((sql) => listSentences(sql, list, { profileId, before, count: PAGE_SIZE }));
        if (page.length === 0) return;
        shownCount.current = sentences.length + page.length;
        setExtended({ first, all: [...sentences, ...page] });
      }, NOTICES.readFailed),
    );
  }

  return { sentences, loadMore, reload };
}
