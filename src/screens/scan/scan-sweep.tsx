export function ScanSweep() {
  return null;
}
