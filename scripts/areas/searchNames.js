import { uniq } from 'es-toolkit';

// Official, former and colloquial names, by region code. The catalog has the short ones.
const OTHER_REGION_NAMES = {
  11: ['서울특별시', '서울시', 'Seoul-si'],
  26: ['부산광역시', '부산시', 'Busan-si', 'Pusan'],
  27: ['대구광역시', '대구시', 'Daegu-si'],
  28: ['인천광역시', '인천시', 'Incheon-si'],
  29: ['광주광역시', '광주시', 'Gwangju-si'],
  30: ['대전광역시', '대전시', 'Daejeon-si'],
  31: ['울산광역시', '울산시', 'Ulsan-si'],
  36: ['세종특별자치시', '세종시', 'Sejong-si'],
  41: ['경기도', 'Gyeonggi'],
  43: ['충청북도', '충청도', 'Chungbuk'],
  44: ['충청남도', '충청도', 'Chungnam'],
  46: ['전라남도', '전라도', 'Jeonnam'],
  47: ['경상북도', '경상도', 'Gyeongbuk'],
  48: ['경상남도', '경상도', 'Gyeongnam'],
  50: ['제주특별자치도', '제주도', 'Jeju', 'Jeju Island'],
  51: ['강원특별자치도', '강원도', 'Gangwon'],
  52: ['전북특별자치도', '전라북도', '전라도', 'Jeonbuk'],
};

// A stem has at least two syllables: 중 alone does not mean 중구.
const KOREAN_NAME_PATTERN = /^(?<stem>.{2,}?)(?<suffix>[동읍면구군시역]?)(?<section>(\d+가)?)$/;
const ENGLISH_NAME_PATTERN =
  /^(?<stem>.+?)(?<suffix>(-(dong|eup|myeon|gu|gun|si)| Station)?)(?<section>( \d+-ga)?)$/;

/** Returns 성수동1가, 성수동, 성수1가 and 성수 for 성수동1가. */
function listShortenedNames(name, pattern) {
  const { stem, suffix, section } = name.match(pattern).groups;
  return uniq([name, stem + suffix, stem + section, stem]);
}

/** Returns `{ namesKo, namesEn }`: the full name, then its forms without a suffix such as 동. */
export function listNameVariants({ nameKo, nameEn }) {
  const namesKo = listShortenedNames(nameKo, KOREAN_NAME_PATTERN);
  const hasStem = namesKo.length > 1;
  return {
    namesKo,
    namesEn: hasStem ? listShortenedNames(nameEn, ENGLISH_NAME_PATTERN) : [nameEn],
  };
}

/** Splits "성남시 분당구" and "Bundang-gu, Seongnam-si" into the district, then its city if any. */
function splitDistrictName({ nameKo, nameEn }) {
  const partsKo = nameKo.split(' ').reverse();
  return nameEn.split(', ').map((partEn, index) => ({ nameKo: partsKo[index], nameEn: partEn }));
}

/** Like listNameVariants, but a city's district is found with or without the city's name. */
export function listDistrictNameVariants(district) {
  const { namesKo, namesEn } = listNameVariants(splitDistrictName(district)[0]);
  return {
    namesKo: uniq([district.nameKo, ...namesKo]),
    namesEn: uniq([district.nameEn, ...namesEn]),
  };
}

/** Lists the names, in both languages, that restrict a query to a region or district. */
export function listScopeNames(area) {
  if (area.level === 'region') {
    return [area.nameKo, area.nameEn, ...OTHER_REGION_NAMES[area.code]];
  }
  return splitDistrictName(area).flatMap((part) => Object.values(listNameVariants(part)).flat());
}
