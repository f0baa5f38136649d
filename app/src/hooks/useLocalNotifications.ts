// SEAM
export function useLocalNotifications(): void {}
