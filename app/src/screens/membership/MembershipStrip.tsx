// SEAM
export function MembershipStrip(): null {
  return null;
}
