/** A phone build carries all of its files, so there is nothing to cache. */
export function cacheForOffline(): void {}

/** A phone's updates come from its store, while the app is closed. */
export const appUpdate = {
  isReady: (): boolean => false,
  subscribe: (_listener: () => void) => (): void => undefined,
  apply(): void {},
};
