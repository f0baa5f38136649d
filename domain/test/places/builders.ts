import { searchKeyOf } from '../../src/places/search';

export const place = (kind, names, { district = '송파구', ...rest } = {}) => ({
  kind,
  name: names[0],
  searchKey: searchKeyOf(names),
  district,
  address: `서울특별시 ${district}`,
  lat: 37.5,
  lng: 127.1,
  ...rest,
});

export const complex = (names, rest) => place('complex', names, rest);
