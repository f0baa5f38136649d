// SEAM
export function EditRequestScreen(): null {
  return null;
}
