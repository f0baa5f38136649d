// SEAM
export function VerificationPrompt(): null {
  return null;
}
