/** Whether the data stays until the user removes it. A phone never clears an app's documents. */
export const keepStorage = async (): Promise<boolean> => true;
