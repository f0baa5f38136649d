// SEAM
export function ProfessionalHomeScreen(): null {
  return null;
}
