// SEAM
export function VerificationQueue(): null {
  return null;
}
