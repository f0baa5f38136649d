// SEAM
export function CommunityScreen(): null {
  return null;
}
