// SEAM
import type { AptFields } from '@naranhi/domain/requests/apartment';

export function PlaceMap(_props: { place: AptFields }): null {
  return null;
}
