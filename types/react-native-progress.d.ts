/** The package's index also loads its SVG circles and pies, which the app never draws. */
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
