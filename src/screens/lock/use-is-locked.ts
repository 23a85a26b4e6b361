export function useIsLocked(): boolean {
  return false;
}
