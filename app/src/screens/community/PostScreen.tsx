// SEAM
export function PostScreen(): null {
  return null;
}
