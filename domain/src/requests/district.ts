import type { Border } from '../places/gazetteer';
import { distanceKm } from '../places/geography';
import { districtAt } from '../places/locate';
import type { AptFields } from './apartment';
import { isApartment, type RequestInput, type RequestTerms } from './request';

/** Browse filters by district, so a place that comes without its own gets that of its pin. */
export function withDistrict(
  input: RequestInput,
  borders: Border[],
  beforeEdit?: RequestTerms,
): RequestInput {
  if (!isApartment(input)) return input;
  const { district: given, ...place } = input.aptFields;
  if (given && !isLeftOver(input.aptFields, beforeEdit)) return input;

  const district = districtAt(borders, place);
  return { ...input, aptFields: district ? { ...place, district } : place };
}

/** A client that knows nothing of districts sends the old one back when it moves the pin. */
function isLeftOver(place: AptFields, before?: RequestTerms): boolean {
  if (!before || !isApartment(before)) return false;
  return place.district === before.aptFields.district && distanceKm(place, before.aptFields) > 0;
}
