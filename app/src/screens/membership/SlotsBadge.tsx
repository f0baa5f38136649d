// SEAM
export function SlotsBadge(): null {
  return null;
}
