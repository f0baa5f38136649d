// SEAM
export function MyDealsScreen(): null {
  return null;
}
