import { EOK, MAN } from '@naranhi/domain/common/money';
import type { AptFields } from '@naranhi/domain/requests/apartment';
import { SAMPLE_FOLDER } from '@naranhi/seoul/dataFolder';
import { readSeoulData } from '@naranhi/seoul/seoulData';

type Place = Pick<AptFields, 'complexName' | 'address' | 'district' | 'lat' | 'lng' | 'radiusKm'>;
export type Price = Pick<
  AptFields,
  'method' | 'priceMin' | 'priceMax' | 'depositKrw' | 'monthlyRentKrw'
>;

// Always the sample, whichever data the map was built from, so that every clone has the same demo.
const { complexes } = readSeoulData(SAMPLE_FOLDER);

function complexNamed(name: string): (typeof complexes)[number] {
  const complex = complexes.find((it) => it.name === name);
  if (!complex) throw new Error(`The Seoul sample has no complex named ${name}`);
  return complex;
}

export function at(complexName: string): Place {
  const { district, dong, lat, lng } = complexNamed(complexName);
  return { complexName, address: `${district} ${dong}`, district, lat, lng };
}

/** A seeker's circle, named after the neighbourhood of the complex at its centre. */
export function around(complexName: string, radiusKm: number): Place {
  const { district, dong, lat, lng } = complexNamed(complexName);
  return { complexName: dong, district, lat, lng, radiusKm };
}

/** So many 억 in won, to the nearest 100만. */
export function eok(amount: number): number {
  return Math.round(amount * 100) * (EOK / 100);
}

export function sale(fromEok: number, toEok = fromEok): Price {
  return { method: 'sale', priceMin: eok(fromEok), priceMax: eok(toEok) };
}

export function jeonse(fromEok: number, toEok = fromEok): Price {
  return { ...sale(fromEok, toEok), method: 'jeonse' };
}

export function monthly(depositEok: number, rentMan: number): Price {
  return {
    ...sale(depositEok),
    method: 'monthly',
    depositKrw: eok(depositEok),
    monthlyRentKrw: rentMan * MAN,
  };
}
