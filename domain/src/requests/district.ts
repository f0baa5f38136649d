import type { Border } from '../places/gazetteer';
import { districtAt } from '../places/locate';
import { isApartment, type RequestInput } from './request';

/** Browse filters by district, so a place that was given without one gets that of its pin. */
export function withDistrict(input: RequestInput, borders: Border[]): RequestInput {
  if (!isApartment(input) || input.aptFields.district) return input;
  const district = districtAt(borders, input.aptFields);
  return district ? { ...input, aptFields: { ...input.aptFields, district } } : input;
}
