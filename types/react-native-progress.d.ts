/** The package's index also loads its SVG circles and pies, which the app never draws. */
declare module 'react-native-progress/Bar' {
  // eslint-disable-next-line @typescript-eslint/no-restricted-imports -- A declaration loads nothing.
  export { Bar as default } from 'react-native-progress';
}
