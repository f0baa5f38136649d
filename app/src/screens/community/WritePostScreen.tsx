// SEAM
export function WritePostScreen(): null {
  return null;
}
