/** The browser holds nothing outside the database but the app's own files, which keep it working offline. */
export async function wipeDevice(): Promise<void> {}
