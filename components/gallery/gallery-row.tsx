import type { ReactElement, ReactNode } from 'react';

import { AvatarBadge } from '@/components/ui/avatar-badge';
import { Row } from '@/components/ui/row';
import { colors, target } from '@/constants/theme';
import type { ListedSentence } from '@/types/sentence';

type Props = { sentence: ListedSentence; hiddenNote: string; trailing?: ReactNode; onPress?: () => void };

/** The isolates keep a right-to-left name from reordering the level beside it. */
export function byline({ authorName, level }: ListedSentence): string {
  return `\u2068${authorName}\u2069 · Level ${level}`;
}

export function GalleryRow({ sentence, hiddenNote, ...props }: Props): ReactElement {
  return (
    <Row
      leading={<AvatarBadge avatar={sentence.authorAvatar} size={target.adult} />}
      title={sentence.text}
      isSentence
      fill={sentence.hidden ? colors.grey : undefined}
      detail={sentence.hidden ? `${byline(sentence)} · ${hiddenNote}` : byline(sentence)}
      {...props}
    />
  );
}
