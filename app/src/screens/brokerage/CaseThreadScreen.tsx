// SEAM
export function CaseThreadScreen(): null {
  return null;
}
