// SEAM
export function RepostRequestScreen(): null {
  return null;
}
