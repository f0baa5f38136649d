// SEAM
import type { AptFields } from '@naranhi/domain/requests/apartment';

export type PickedPlace = Pick<AptFields, 'complexName' | 'address' | 'district' | 'lat' | 'lng'>;

export function PlacePicker(_props: {
  purpose: 'sell' | 'find';
  place: PickedPlace | null;
  radiusKm?: number;
  onChange(place: PickedPlace): void;
}): null {
  return null;
}
