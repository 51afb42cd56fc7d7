/** A browser has only the app's own banner. */
export function useDeviceNotices(): void {}
