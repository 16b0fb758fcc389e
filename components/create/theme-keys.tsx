import type { ReactElement } from 'react';

import { Tool } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { colors } from '@/constants/theme';
import type { Theme } from '@/grammar/lexicon';
import { useFirstScreenful } from '@/hooks/use-first-screenful';
import { useViewport } from '@/hooks/use-viewport';

export const RECENT = 'Recent';

const USUAL_KEY_WIDTH = 80;

type Props = {
  themes: Theme[];
  page: string;
  hasRecent: boolean;
  onPage: (title: string) => void;
};

/** Recent is always there, so that the themes never move from where a child has learned them. */
export function ThemeKeys({ themes, page, hasRecent, onPage }: Props): ReactElement {
  const shown = useFirstScreenful(themes, Math.floor(useViewport().width / USUAL_KEY_WIDTH));
  return (
    <>
      <Tool
        label={RECENT}
        sign={<Icon name="time" />}
        disabled={!hasRecent}
        isSelected={page === RECENT}
        selectedFill={colors.paleSky}
        onPress={() => onPage(RECENT)}
      />
      {shown.map(({ title, picture }) => (
        <Tool
          key={title}
          label={title}
          sign={<Picture name={picture} size={28} />}
          isSelected={page === title}
          selectedFill={colors.paleSky}
          onPress={() => onPage(title)}
        />
      ))}
    </>
  );
}
