import { upperFirst } from 'es-toolkit';

// The names that people use, by region code, instead of 서울특별시 or 강원특별자치도.
const SHORT_KOREAN_NAMES = {
  11: '서울',
  26: '부산',
  27: '대구',
  28: '인천',
  29: '광주',
  30: '대전',
  31: '울산',
  36: '세종',
  41: '경기',
  43: '충북',
  44: '충남',
  46: '전남',
  47: '경북',
  48: '경남',
  50: '제주',
  51: '강원',
  52: '전북',
  36110: '세종',
};

// Names that the source omits, misspells or suffixes unlike the other metropolitan cities.
const CORRECTED_ENGLISH_NAMES = {
  36: 'Sejong',
  46: 'Jeollanam-do',
  36110: 'Sejong',
  41590140: 'Saesol-dong',
};

/** Converts `Seongsu-dong1(il)-ga` to `Seongsu-dong 1-ga`, and `Yeji -dong` to `Yeji-dong`. */
function normalizeEnglishName(sourceName) {
  return upperFirst(sourceName)
    .replace(/\s*(\d+)\s*\([a-z]+\)/gi, ' $1')
    .replace(/\s+-/g, '-')
    .trim();
}

export function getAreaNames(code, { KOR_NM, ENG_NM }) {
  return {
    nameKo: SHORT_KOREAN_NAMES[code] ?? KOR_NM,
    nameEn: CORRECTED_ENGLISH_NAMES[code] ?? normalizeEnglishName(ENG_NM),
  };
}
