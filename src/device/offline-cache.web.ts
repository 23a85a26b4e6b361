/** Has the service worker keep the app's files, so that it starts with the network off. */
export function cacheForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/sw.js').catch((error: unknown) => {
    console.warn('The app will not start offline in this browser.', error);
  });
}
