import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { pictures } from '@/assets/generated/pictures';
import type { Illustration } from '@/learning/pictures';

type Props = Pick<Illustration, 'name'> & { isMany?: boolean; size: number };

/** Where each of three copies sits, as shares of the picture's size. */
const CROWD = [
  { left: 0, top: 0.3 },
  { left: 0.8, top: 0.3 },
  { left: 0.4, top: 0 },
];
const CROWD_SCALE = 0.7;

/** The word beside it says what it shows, so screen readers skip it. */
export function Picture({ name, isMany, size }: Props): ReactElement {
  const source = pictures[name];
  if (!isMany)
    return <Image aria-hidden alt="" fadeDuration={0} source={source} style={{ height: size, width: size }} />;
  const side = size * CROWD_SCALE;
  return (
    <View aria-hidden style={{ height: size, width: size * (0.8 + CROWD_SCALE) }}>
      {CROWD.map(({ left, top }) => (
        <Image
          key={left}
          alt=""
          fadeDuration={0}
          source={source}
          style={[styles.copy, { height: side, left: left * size, top: top * size, width: side }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { position: 'absolute' },
});
