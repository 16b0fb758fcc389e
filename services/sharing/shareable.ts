import type { View } from 'react-native';

/** Text, or a view to be drawn as an image. */
export type Shareable = { text: string } | { view: View };

/** A cancelled sheet counts as `offered`: the child chose, and nothing needs saying. */
export type ShareResult = 'offered' | 'unavailable';

export const SHARE_FILE_NAME = 'my-sentence';
