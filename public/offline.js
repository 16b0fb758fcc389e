/** Keeps a copy of the app for starting offline, and moves to a new release only while the app is starting. */
(() => {
  // Plain http has neither. The app itself explains that.
  if (!navigator.serviceWorker || !navigator.locks) return;

  const WORKER = new URL('service-worker.js', document.currentScript.src);
  const OPEN_PAGE_LOCK = 'open-page';
  const FIRST_SCREEN_HEAD_START_MS = 2000;

  /** A new worker deletes the old release's files, which any other open page still needs. */
  async function takeWaitingRelease() {
    const registration = await navigator.serviceWorker.getRegistration();
    if (!registration?.waiting || !navigator.serviceWorker.controller) return;
    const isOnlyPage = await navigator.locks.request(OPEN_PAGE_LOCK, { ifAvailable: true }, Boolean);
    if (!isOnlyPage) return;
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  }

  function holdLockUntilClosed() {
    return navigator.locks.request(OPEN_PAGE_LOCK, { mode: 'shared' }, () => new Promise(() => {}));
  }

  /** @param {unknown} error */
  function warn(error) {
    console.warn('The app works, but this browser cannot keep it for offline use.', error);
  }

  takeWaitingRelease().then(holdLockUntilClosed).catch(warn);
  addEventListener('load', () => {
    setTimeout(() => navigator.serviceWorker.register(WORKER).catch(warn), FIRST_SCREEN_HEAD_START_MS);
  });
})();
