export function FootprintMapPage(): null {
  return null;
}
