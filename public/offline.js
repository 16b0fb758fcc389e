/** Keeps a copy of the app for starting offline. The browser moves to a new release once the app has been closed. */
(() => {
  // Plain http has no service worker. The app itself explains that.
  if (!navigator.serviceWorker) return;

  const WORKER = new URL('service-worker.js', document.currentScript.src);
  const FIRST_SCREEN_HEAD_START_MS = 2000;

  /** @param {unknown} error */
  function warn(error) {
    console.warn('The app works, but this browser cannot keep it for offline use.', error);
  }

  addEventListener('load', () => {
    setTimeout(() => navigator.serviceWorker.register(WORKER).catch(warn), FIRST_SCREEN_HEAD_START_MS);
  });
})();
