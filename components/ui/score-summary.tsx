import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Icon } from '@/components/ui/icon';
import { MascotSays } from '@/components/ui/mascot-says';
import { surfaces } from '@/components/ui/surfaces';
import { TWIG_SAYS } from '@/constants/strings';
import { artColors, colors, space } from '@/constants/theme';

const GREAT_SHARE = 0.8;

/** The end of a round or a practice: a star for each answer that was right on the first try. */
export function ScoreSummary({ results }: { results: boolean[] }): ReactElement {
  const stars = results.filter(Boolean).length;
  const isGreat = stars >= GREAT_SHARE * results.length;
  return (
    <>
      <MascotSays
        mood={isGreat ? 'cheering' : 'happy'}
        size={104}
        text={isGreat ? TWIG_SAYS.roundGreat : TWIG_SAYS.roundGood}
      />
      <Box style={[surfaces.paper, styles.score]}>
        <AppText variant="hero">{`${stars} of ${results.length}`}</AppText>
        <Box style={[surfaces.wrap, styles.stars]}>
          {results.map((_, index) => (
            <Icon
              key={index}
              name={index < stars ? 'star' : 'star-outline'}
              size={24}
              color={index < stars ? artColors.orange : colors.midGrey}
            />
          ))}
        </Box>
        <AppText isCentered>right on the first try</AppText>
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', gap: space.xs, padding: space.md },
  stars: { gap: 0 },
});
