// A page cannot ask for the device's passcode, so the web app has no lock.

export const CAN_LOCK: boolean = false;

export const hasPasscode = async () => false;

export const confirmOwner = async (_promptMessage: string) => true;

export async function hideFromSwitcher(_hide: boolean): Promise<void> {}
