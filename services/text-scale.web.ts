const USUAL_FONT_SIZE = 16;

/** The browser's font size setting, which react-native-web does not pass on. */
export function systemTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
}
