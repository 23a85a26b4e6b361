/** Android's manifest turns backups off for the whole app, and a browser makes none. */
export async function excludeFromCloudBackups(): Promise<void> {}
