// SEAM
export function ChangeContactScreen(): null {
  return null;
}
