export function RestoreButton() {
  return null;
}
