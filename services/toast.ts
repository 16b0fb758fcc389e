/** Metro runs a default import at once and a named one on first use, and this library brings all of Animated. */
export { default as Toast } from 'react-native-toast-message';
