// SEAM
export function ProfileScreen(): null {
  return null;
}
