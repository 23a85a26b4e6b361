/** Loaded when first used, to keep cryptography out of start-up. */
export const loadSheets = () => import('./backup-sheets');
