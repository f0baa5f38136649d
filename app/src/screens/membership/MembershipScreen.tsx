// SEAM
export function MembershipScreen(): null {
  return null;
}
