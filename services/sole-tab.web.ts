import { StartupError } from '@/services/startup-error';

const LOCK_NAME = 'grammar-learning-kids-database';

let claim: Promise<void> | undefined;

/** Resolves once this tab alone may open the database. A tab that opened it too soon would stay broken. */
export async function claimStorage(onWait: () => void): Promise<void> {
  if (!window.isSecureContext) {
    throw new StartupError(
      'This address starts with http, where a browser will not store work. Use https or localhost.',
    );
  }
  claim ??= new Promise((resolve, reject) => {
    function holdForGood(): Promise<never> {
      resolve();
      // Otherwise the browser may clear the data when space runs low.
      void navigator.storage.persist?.();
      return new Promise(() => undefined);
    }
    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
        if (lock) return holdForGood();
        onWait();
        return navigator.locks.request(LOCK_NAME, holdForGood);
      })
      .catch(reject);
  });
  return claim;
}
