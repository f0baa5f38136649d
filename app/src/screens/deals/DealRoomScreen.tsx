// SEAM
export function DealRoomScreen(): null {
  return null;
}
