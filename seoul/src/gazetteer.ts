import { DISTRICT_NAMES } from '@naranhi/domain/places/districts';
import type { Place } from '@naranhi/domain/places/gazetteer';
import { searchKeyOf } from '@naranhi/domain/places/search';

import type { SeoulData } from './seoulData';

const CITY = '서울특별시';

/** In the order that search lists them. */
export function placesOf(data: SeoulData): Place[] {
  return [...districts(data), ...neighbourhoods(data), ...stations(data), ...complexes(data)];
}

function districts(data: SeoulData): Place[] {
  return data.districts.map(({ properties: { name, label_lat, label_lng } }) => ({
    kind: 'district',
    name,
    nameEn: DISTRICT_NAMES[name],
    searchKey: searchKeyOf([name, DISTRICT_NAMES[name]]),
    district: name,
    address: `${CITY} ${name}`,
    lat: label_lat,
    lng: label_lng,
  }));
}

function neighbourhoods(data: SeoulData): Place[] {
  return data.dongs.map(({ properties: { name, name_en, district, label_lat, label_lng } }) => ({
    kind: 'neighbourhood',
    name,
    nameEn: name_en || undefined,
    searchKey: searchKeyOf([name, name_en]),
    district,
    dong: name,
    address: `${CITY} ${district} ${name}`,
    lat: label_lat,
    lng: label_lng,
  }));
}

function stations(data: SeoulData): Place[] {
  return data.stations.flatMap(({ district, lat, lng, ...station }): Place[] => {
    if (district === '') return [];
    // 서울역 and Seoul Station already have their ending.
    const name = station.name.replace(/역?$/, '역');
    const nameEn = station.name_en && station.name_en.replace(/( Station)?$/, ' Station');
    return [
      {
        kind: 'station',
        name,
        nameEn: nameEn || undefined,
        searchKey: searchKeyOf([name, nameEn]),
        district,
        address: `${CITY} ${district}`,
        lat,
        lng,
      },
    ];
  });
}

function complexes(data: SeoulData): Place[] {
  return data.complexes
    .toSorted((one, other) => (other.households ?? 0) - (one.households ?? 0))
    .map(({ name, aliases, district, dong, lot, road_address, households, lat, lng }) => ({
      kind: 'complex',
      name,
      searchKey: searchKeyOf([name, ...aliases]),
      district,
      dong,
      address: road_address || `${CITY} ${district} ${dong} ${lot}`.trim(),
      households,
      lat,
      lng,
    }));
}
