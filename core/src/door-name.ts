/** What the app and the export call a phone that has no name. */
export function unnamedDoor(deviceId: string): string {
  return `Phone ${deviceId.slice(-4).toUpperCase()}`;
}
