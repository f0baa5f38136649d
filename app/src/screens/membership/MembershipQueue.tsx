// SEAM
export function MembershipQueue(): null {
  return null;
}
