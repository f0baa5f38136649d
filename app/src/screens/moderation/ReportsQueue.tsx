// SEAM
export function ReportsQueue(): null {
  return null;
}
