// SEAM
export function ListingScreen(): null {
  return null;
}
