let answer: Promise<boolean> | undefined;

/** Asks the browser, once a visit, not to clear the data when it runs short of space. */
export function keepStorage(): Promise<boolean> {
  // `navigator.storage` exists only on https and localhost.
  return (answer ??= navigator.storage?.persist().catch(() => false) ?? Promise.resolve(false));
}
