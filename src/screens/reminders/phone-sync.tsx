export function PhoneSync() {
  return null;
}
