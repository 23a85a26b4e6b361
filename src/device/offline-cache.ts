/** A phone build carries all of its files, so there is nothing to cache. */
export function cacheForOffline(): void {}
