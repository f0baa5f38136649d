// SEAM
export function SendOfferScreen(): null {
  return null;
}
