const LOCK_NAME = 'snipstow-preview';

/**
 * Only one tab can open the database. In any other tab this never resolves: it shows a message,
 * and reloads the page when the first tab closes.
 */
export async function acquireTabLock(rootElement: HTMLElement): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, async (lock) => {
      if (lock !== null) {
        resolve();
        // The lock is held until this promise settles or the page closes.
        return new Promise(() => {});
      }
      rootElement.innerHTML =
        '<p class="notice" role="alert">Snipstow is open in another tab. Close it to continue here.</p>';
      return navigator.locks.request(LOCK_NAME, () => location.reload());
    });
  });
}
