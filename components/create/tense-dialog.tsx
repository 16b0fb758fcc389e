import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Dialog } from '@/components/ui/dialog';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile, Row } from '@/components/ui/row';
import { TWIG_SAYS } from '@/constants/strings';
import { colors } from '@/constants/theme';
import type { Level, Tense } from '@/grammar/entries';
import { allows } from '@/grammar/levels';
import { tensesAt } from '@/grammar/offers';
import { verbOf } from '@/grammar/phrases';
import type { TreeSentence } from '@/grammar/tree';
import { capitalized, wordSentence } from '@/grammar/wording';
import { useAppDispatch } from '@/hooks/use-store';
import { edit } from '@/store/editor-actions';

type Form = Pick<TreeSentence, 'tense' | 'progressive'>;
type Props = { sentence: TreeSentence; level: Level; onClose: () => void };

const ICONS: Record<Tense, IconName> = { past: 'play-back', present: 'play', future: 'play-forward' };

export function tenseName({ tense, progressive }: Form): string {
  return `${capitalized(tense)}${progressive ? ' progressive' : ''}`;
}

/** The child's own verb in a tense, where it has that form. */
function preview(sentence: TreeSentence): string | undefined {
  const verb = verbOf(sentence.tree.children[1]);
  if (!verb || (sentence.progressive && verb.neverProgressive)) return undefined;
  const words = wordSentence(sentence).tokens.filter(({ category }) => category === 'verb');
  return words.map(({ text }) => text).join(' ');
}

export function TenseDialog({ sentence, level, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const aspects = allows(level, 'progressive') ? [false, true] : [false];
  const forms = aspects.flatMap((progressive) => tensesAt(level).map((tense): Form => ({ tense, progressive })));

  return (
    <Dialog title="Tense" onClose={onClose}>
      <AppText variant="note">{TWIG_SAYS.pickTense}</AppText>
      {forms.map((form) => {
        const isChosen = tenseName(form) === tenseName(sentence);
        return (
          <Row
            key={tenseName(form)}
            leading={<IconTile icon={ICONS[form.tense]} />}
            title={tenseName(form)}
            detail={preview({ ...sentence, ...form })}
            isSelected={isChosen}
            trailing={<Icon name="checkmark" color={isChosen ? colors.ink : colors.clear} />}
            onPress={() => {
              void dispatch(edit({ type: 'tense', ...form }));
              onClose();
            }}
          />
        );
      })}
    </Dialog>
  );
}
