// SEAM
export function TrackerScreen(): null {
  return null;
}
