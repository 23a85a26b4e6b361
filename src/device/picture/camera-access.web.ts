import type { CameraAccess } from './camera-access';

/** Never prompts. It rejects in a browser that does not say. */
export async function cameraAccess(): Promise<CameraAccess> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'denied' ? 'blocked' : 'open';
}
