// SEAM
export function MapCredits(): null {
  return null;
}
