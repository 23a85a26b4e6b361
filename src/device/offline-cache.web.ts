let registration: ServiceWorkerRegistration | undefined;
let ready = false;
const listeners = new Set<() => void>();

function announce() {
  ready = true;
  for (const listener of listeners) listener();
}

/**
 * A new version waits until the user asks for it, so that it never takes away typed text. Until then
 * the old worker goes on serving the old files.
 */
export const appUpdate = {
  isReady: (): boolean => ready,

  subscribe(listener: () => void) {
    listeners.add(listener);
    return (): void => void listeners.delete(listener);
  },

  apply(): void {
    const waiting = registration?.waiting;
    // Another tab has let the new version in already.
    if (!waiting) return location.reload();
    waiting.addEventListener('statechange', () => waiting.state === 'activated' && location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  },
};

async function register() {
  const registered = await navigator.serviceWorker.register(new URL('sw.js', document.baseURI));
  registration = registered;
  // The very first worker passes through waiting too, with no older one active.
  const check = () => registered.waiting && registered.active && announce();
  const follow = () => registered.installing?.addEventListener('statechange', check);
  check();
  follow();
  registered.addEventListener('updatefound', follow);
  // An installed app can stay open for weeks, and the browser looks for a new version only on loading.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden && navigator.onLine) registered.update().catch(() => undefined);
  });
}

/** Has the service worker keep the app's files, so that it starts with the network off. */
export function cacheForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  register().catch((error: unknown) =>
    console.warn('The app will not start offline in this browser.', error),
  );
}
