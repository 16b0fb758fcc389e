import { Platform } from 'react-native';

/** Whether the device is mainly worked with a mouse or a trackpad. */
export function hasMouse(): boolean {
  return Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;
}
