import { strings } from '../strings';

const CREDIT = '© OpenStreetMap contributors, ©\u00a0OpenMapTiles';

export const places = strings({
  en: {
    searchFor: { sell: 'Search for a complex', find: 'Search for an area' },
    search: 'Address search',
    searchPlaceholder: 'Complex, area or station',
    searchHelp:
      'Type a name, a road address or initial consonants, such as 잠실 엘스, Gangnam or ㅎㄹㅇ.',
    nothingFound: 'Nothing in Seoul goes by that name. Try fewer letters, or use the map.',
    notListed: 'Not listed? Pin it yourself',
    kinds: { district: 'District', neighbourhood: 'Neighbourhood', station: 'Station' },
    households: '{{total}} homes',
    hints: {
      sell: 'Or tap your complex on the map.',
      find: 'Or tap the map to set the centre of your search.',
      pin: 'Tap the map where the complex stands.',
    },
    complexName: 'Complex name',
    pin: 'The place on the map',
    myLocation: 'Centre on my location',
    noLocation: 'Your location is off or outside Seoul. Search instead.',

    pinMethods: { sale: 'Sale', jeonse: 'Jeonse', monthly: 'Monthly' },
    requests: '{{total}} requests',
    inView_zero: 'No requests here. Zoom out or ease the filters.',
    inView_one: '{{total}} request in this area',
    inView_other: '{{total}} requests in this area',
    pinsFailed: 'Could not update the map',
    atThisSpot: 'Requests at this spot',
    spotEmptied: 'These requests have just ended.',

    credit: CREDIT,
    sampleMark: 'Sample map, approximate',
    sampleNotice: 'This is a sample list of well-known places, with approximate details.',
    openStreetMapTerms: 'OpenStreetMap’s terms',
    credits: {
      baseMap: {
        title: 'Water, parks, roads and subway',
        body: `${CREDIT}. This data, and the map made from it, are under the Open Database Licence (ODbL) 1.0.`,
      },
      complexes: {
        title: 'Apartment complexes',
        body: '서울특별시 (공동주택 아파트 정보), under KOGL Type 1, and 국토교통부 (공동주택가격정보, K-apt, 실거래가).',
      },
      borders: {
        title: 'Districts and neighbourhoods',
        body: '국토교통부 (행정구역도), under KOGL Type 1. English names are from southkorea/seoul-maps, under Apache-2.0.',
      },
      stations: {
        title: 'Stations',
        body: 'OpenStreetMap contributors and 국가철도공단 (도시철도 역사정보).',
      },
      sample: {
        title: 'Sample map',
        body: 'This build holds a sketch of Seoul that a language model wrote from general knowledge. Its borders, positions and figures are approximate.',
      },
      software: {
        title: 'Drawing and lettering',
        body: 'The map is drawn on this phone by MapLibre, under the BSD licence. Latin letters and digits are Noto Sans, under the SIL Open Font Licence 1.1.',
      },
    },
  },
  ko: {
    searchFor: { sell: '단지 검색', find: '지역 검색' },
    search: '주소 검색',
    searchPlaceholder: '단지, 지역, 지하철역',
    searchHelp: '이름이나 도로명 주소, 초성으로 찾아보세요.\n예: 잠실 엘스, 강남, ㅎㄹㅇ',
    nothingFound: '서울에서 찾지 못했어요. 더 짧게 입력하거나 지도에서 찾아보세요.',
    notListed: '목록에 없으면 직접 표시하기',
    kinds: { district: '자치구', neighbourhood: '동네', station: '지하철역' },
    households: '{{total}}세대',
    hints: {
      sell: '지도에서 단지를 직접 눌러도 돼요.',
      find: '지도를 눌러 찾는 지역의 중심을 정해도 돼요.',
      pin: '지도에서 단지가 있는 곳을 눌러 주세요.',
    },
    complexName: '단지 이름',
    pin: '지도에 표시된 위치',
    myLocation: '내 위치로 이동',
    noLocation: '위치가 꺼져 있거나 서울 밖이에요. 검색으로 찾아보세요.',

    pinMethods: { sale: '매매', jeonse: '전세', monthly: '월세' },
    requests: '요청 {{total}}개',
    inView_zero: '요청이 없어요. 지도나 필터를 넓혀 보세요.',
    inView_other: '이 지역 요청 {{total}}개',
    pinsFailed: '지도를 새로 고치지 못했어요',
    atThisSpot: '이 위치의 요청',
    spotEmptied: '이곳의 요청은 방금 마감됐어요.',

    credit: CREDIT,
    sampleMark: '샘플 지도, 실제와 달라요',
    sampleNotice: '잘 알려진 곳만 담은 샘플 목록이라 실제와 다를 수 있어요.',
    openStreetMapTerms: 'OpenStreetMap 이용 조건',
    credits: {
      baseMap: {
        title: '하천, 공원, 도로, 지하철',
        body: `${CREDIT}. 이 데이터와 이를 바탕으로 만든 지도는 오픈 데이터베이스 라이선스(ODbL) 1.0을 따라요.`,
      },
      complexes: {
        title: '아파트 단지',
        body: '서울특별시 (공동주택 아파트 정보, 공공누리 제1유형), 국토교통부 (공동주택가격정보, K-apt, 실거래가)',
      },
      borders: {
        title: '자치구와 법정동',
        body: '국토교통부 (행정구역도, 공공누리 제1유형), 영문 이름은 southkorea/seoul-maps (Apache-2.0)',
      },
      stations: {
        title: '지하철역',
        body: 'OpenStreetMap 기여자, 국가철도공단 (도시철도 역사정보)',
      },
      sample: {
        title: '샘플 지도',
        body: '이 빌드에는 언어 모델이 일반 지식으로 작성한 서울 약도가 들어 있어요. 경계와 위치, 수치는 실제와 달라요.',
      },
      software: {
        title: '지도 표시와 글꼴',
        body: '지도는 MapLibre(BSD 라이선스)로 휴대폰에서 직접 그려요. 영문과 숫자는 Noto Sans(SIL 오픈 폰트 라이선스 1.1)예요.',
      },
    },
  },
});
