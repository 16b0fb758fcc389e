import Toast from 'react-native-toast-message';

export type Notices = {
  tell(text: string): void;
  /** Stays until it is retried or dismissed. */
  offerRetry(text: string, retry: () => void): void;
  clear(): void;
};

export const notices: Notices = {
  tell: (text) => Toast.show({ type: 'notice', text1: text }),
  offerRetry: (text, retry) => Toast.show({ type: 'notice', text1: text, autoHide: false, props: { retry } }),
  clear: () => Toast.hide(),
};
