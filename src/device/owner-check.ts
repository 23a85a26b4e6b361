import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export const CAN_LOCK: boolean = true;

export const hasPasscode = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** Asks for a face, a finger or the passcode. A phone with no passcode has nothing to ask, and passes. */
export async function confirmOwner(promptMessage: string): Promise<boolean> {
  return !(await hasPasscode()) || (await authenticateAsync({ promptMessage })).success;
}

/** The system takes its picture before JavaScript can draw a cover. On Android this blocks screenshots too. */
export function hideFromSwitcher(hide: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return hide ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync();
  }
  return hide ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
