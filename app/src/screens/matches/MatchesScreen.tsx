// SEAM
export function MatchesScreen(): null {
  return null;
}
