import { getCameraPermissionsAsync, PermissionStatus } from 'expo-image-picker';

/** Android asks again after one refusal. Once it is `blocked`, only the system's settings can allow it. */
export type CameraAccess = 'open' | 'refused' | 'blocked';

/** Never prompts. */
export async function cameraAccess(): Promise<CameraAccess> {
  const { status, canAskAgain } = await getCameraPermissionsAsync();
  if (status !== PermissionStatus.DENIED) return 'open';
  return canAskAgain ? 'refused' : 'blocked';
}
