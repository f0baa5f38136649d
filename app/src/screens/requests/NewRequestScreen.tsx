// SEAM
export function NewRequestScreen(): null {
  return null;
}
