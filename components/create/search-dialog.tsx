import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { CategoryLabel } from '@/components/ui/category-label';
import { Dialog } from '@/components/ui/dialog';
import { surfaces } from '@/components/ui/surfaces';
import { TextField } from '@/components/ui/text-field';
import { WordTile } from '@/components/ui/word-tile';
import { PARTS_OF_SPEECH } from '@/constants/strings';
import type { Category, Entry, Level } from '@/grammar/entries';
import { TOP_LEVEL } from '@/grammar/levels';
import { CATEGORIES } from '@/grammar/lexicon';
import { searchWords } from '@/grammar/word-finding';
import { wordPicture } from '@/learning/pictures';

type Props = { categories: Category[]; level: Level; onPick: (word: Entry) => void; onClose: () => void };

const MOST_RESULTS = 12;

function whyNothing(typed: string, categories: Category[], level: Level): string {
  if (typed.trim() === '') return 'Type the first letters of a word.';
  const [later] = searchWords(typed, categories, TOP_LEVEL);
  if (later) return `“${later.lemma}” comes at Level ${later.minLevel}.`;
  const [elsewhere] = searchWords(typed, CATEGORIES, level);
  if (elsewhere)
    return `“${elsewhere.lemma}” is ${PARTS_OF_SPEECH[elsewhere.category].withArticle}. It goes in another slot.`;
  return 'No word starts like that. Try other letters.';
}

export function SearchDialog({ categories, level, onPick, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const found = searchWords(typed, categories, level).slice(0, MOST_RESULTS);
  return (
    <Dialog title="Find a word" isPinned onClose={onClose}>
      <TextField
        label="Word"
        autoCapitalize="none"
        autoFocus
        onChangeText={setTyped}
        onSubmitEditing={() => found[0] && onPick(found[0])}
        value={typed}
      />
      <Box role="group" aria-label="Found words" aria-live="polite" style={surfaces.wrap}>
        {found.length === 0 && <AppText isCentered>{whyNothing(typed, categories, level)}</AppText>}
        {found.map((word, place) => (
          <WordTile
            key={place}
            label={`${word.lemma}, ${word.category}`}
            text={word.lemma}
            picture={wordPicture(word.id)}
            size="low"
            onPress={() => onPick(word)}
          >
            {word.category !== categories[0] && <CategoryLabel category={word.category} />}
          </WordTile>
        ))}
      </Box>
    </Dialog>
  );
}
