// SEAM
export function VerificationScreen(): null {
  return null;
}
