// SEAM
export function BlockedAuthorsScreen(): null {
  return null;
}
