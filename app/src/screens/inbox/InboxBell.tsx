// SEAM
export function InboxBell(): null {
  return null;
}
