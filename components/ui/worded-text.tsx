import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PlainText } from '@/components/ui/base/plain-text';
import { colors } from '@/constants/theme';
import type { Token } from '@/grammar/wording';
import { splitAtChange } from '@/learning/explanations';

type Props = Omit<ComponentProps<typeof AppText>, 'children'> & {
  tokens: Token[];
  ending?: string;
  isLit?: boolean;
  clashingIds?: Set<string>;
};

/** Words with the letters that the grammar changed lit up, and with any that clash struck through. */
export function WordedText({ tokens, ending, isLit = true, clashingIds, ...props }: Props): ReactElement {
  return (
    <AppText variant="word" {...props}>
      {tokens.map((token, index) => {
        const [kept, changed] = isLit ? splitAtChange(token) : [token.text, ''];
        return (
          <Fragment key={index}>
            {index > 0 && ' '}
            {clashingIds?.has(token.nodeId) ? (
              <PlainText isInner style={styles.clashing}>
                {token.text}
              </PlainText>
            ) : (
              <>
                {kept}
                {changed !== '' && (
                  <PlainText isInner style={styles.changed}>
                    {changed}
                  </PlainText>
                )}
              </>
            )}
          </Fragment>
        );
      })}
      {ending}
    </AppText>
  );
}

const styles = StyleSheet.create({
  changed: { backgroundColor: colors.sun, textDecorationLine: 'underline' },
  clashing: { color: colors.deepCoral, textDecorationLine: 'line-through' },
});
