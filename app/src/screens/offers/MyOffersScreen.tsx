// SEAM
export function MyOffersScreen(): null {
  return null;
}
