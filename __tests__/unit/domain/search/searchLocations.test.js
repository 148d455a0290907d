import { uniq } from 'es-toolkit';
import aliases from '../../../../data/areaAliases.json' with { type: 'json' };
import { getArea, listDongCodes } from '../../../../domain/areas/areaCatalog.js';
import { formatAreaLabel } from '../../../../domain/areas/areaLabels.js';
import { resolveArea } from '../../../../domain/areas/resolveArea.js';
import { MICHELIN_ENTRIES } from '../../../../domain/michelin/michelinEntries.js';
import { searchLocations } from '../../../../domain/search/searchLocations.js';
import { createPlace, createWish, LOCATIONS } from '../../../support/recordFactories.js';

const YEONNAM = LOCATIONS.yeonnam.dongCode;
const GANGNAM_SINSA = '11680107';
const EUNPYEONG_SINSA = '11380109';

function searchIds(query, places = []) {
  return searchLocations(query, { places }).map(({ id }) => id);
}

describe('dongs', () => {
  test.each([
    '연남',
    '연나',
    '연ㄴ',
    'ㅇㄴㄷ',
    '연남동'.normalize('NFD'),
    '마포구 연남동',
    '연남동 마포',
    '마포구연남동',
    '서울특별시 마포구 연남동 390-1',
    '연남동 카페',
    '연낭동',
    'yeonnam',
    'YEONNAM DONG',
    'ｙｅｏｎｎａｍ',
    'Yeonnam-dong, Mapo-gu, Seoul',
    'mapo 연남',
    'mapo yeonam',
    'yoennam',
  ])('%s finds Yeonnam-dong first', (query) => {
    expect(searchIds(query)[0]).toBe(YEONNAM);
  });

  test('a misspelling that is another real name lists the exact matches, then the similar one', () => {
    const names = searchLocations('yeonam').map(({ nameKo }) => nameKo);

    expect(names.slice(0, 2)).toEqual(['연암동', '여남동']);
    expect(names.slice(2, 5)).toContain('연남동');
  });

  test.each([
    ['a transposition', 'Yenogtong-dong', '영통동'],
    ['an insertion', 'Hafsangok-dong', '하산곡동'],
    ['a deletion', 'Ideok-dong', '인덕동'],
    ['a substitution', 'Chura-dong', '추자동'],
    ['a surplus final consonant', '감능동', '가능동'],
  ])('a dong outside Seoul is found despite %s', (_description, query, expectedName) => {
    expect(searchLocations(query).map(({ nameKo }) => nameKo)).toContain(expectedName);
  });

  test('a result has both names and a point inside its dong', () => {
    const [result] = searchLocations('연남동');

    expect(result).toMatchObject({ kind: 'dong', nameKo: '연남동', nameEn: 'Yeonnam-dong' });
    expect(resolveArea(result).dongCode).toBe(result.dongCode);
  });

  test('a complete name is not split into a district and a fragment', () => {
    expect(searchIds('연남동')).toEqual([YEONNAM]);
  });

  test('same-named dongs are listed Seoul first', () => {
    const dongs = searchLocations('송정동').filter(({ nameKo }) => nameKo === '송정동');

    expect(dongs.length).toBeGreaterThan(1);
    expect(getArea(dongs[0].id).isSeoul).toBe(true);
  });

  test.each([
    ['신사동', [GANGNAM_SINSA, EUNPYEONG_SINSA]],
    ['신사동 은ㅍ', [GANGNAM_SINSA, EUNPYEONG_SINSA]],
    ['은평구 신사동', [EUNPYEONG_SINSA]],
    ['sinsa eunpyeong', [EUNPYEONG_SINSA]],
  ])('a complete district name narrows the query %s', (query, expectedIds) => {
    expect(searchIds(query)).toEqual(expectedIds);
  });

  test.each(['ko', 'en'])(
    'each Seoul dong and every tenth other dong is found by its label in %s',
    (language) => {
      const missedLabels = listDongCodes()
        .filter((code, index) => getArea(code).isSeoul || index % 10 === 0)
        .map((code) => ({ code, label: formatAreaLabel(code, language) }))
        .filter(({ code, label }) => !searchIds(label).slice(0, 3).includes(code));

      expect(missedLabels).toEqual([]);
    },
  );
});

describe('districts and regions', () => {
  test.each(['분당', '분당구', '성남시 분당구', 'bundang'])(
    '%s finds Bundang-gu first',
    (query) => {
      expect(searchLocations(query)[0]).toMatchObject({ id: '41135', kind: 'district' });
    },
  );

  test.each([
    ['서울특별시', '11'],
    ['강원도', '51'],
    ['Jeju Island', '50'],
  ])('%s lists locations in that region', (query, regionCode) => {
    const regionCodes = searchLocations(query).map((result) => resolveArea(result).regionCode);

    expect(uniq(regionCodes)).toEqual([regionCode]);
  });
});

describe('aliases', () => {
  test.each(['홍대', 'hongdae', 'ㅎㄷ'])('%s finds Seogyo-dong', (query) => {
    expect(searchLocations(query)[0]).toMatchObject({ kind: 'alias', dongCode: '11440120' });
  });

  test('the coordinates of every alias resolve to its dongCode', () => {
    expect(aliases.filter((alias) => resolveArea(alias).dongCode !== alias.dongCode)).toEqual([]);
  });

  test.each(['nameKo', 'nameEn'])('every alias is the first result for its %s', (field) => {
    expect(aliases.filter((alias) => searchIds(alias[field])[0] !== alias.dongCode)).toEqual([]);
  });
});

describe('Michelin entries', () => {
  test.each(['nameKo', 'nameEn'])('every entry is found by its %s', (field) => {
    const missedEntries = MICHELIN_ENTRIES.filter(
      (entry) => !searchIds(entry[field]).includes(entry.id),
    );

    expect(missedEntries).toEqual([]);
  });

  test('a result has the location of its entry', () => {
    const { lat, lng, dongCode } = LOCATIONS.cheongdam;

    expect(searchLocations('밍글스')[0]).toMatchObject({ kind: 'michelin', lat, lng, dongCode });
  });
});

describe('places', () => {
  test.each(['달빛', '달비', '식당', 'ㄷㅂㅅㄷ', '달빗 식당', '마포구 달빛'])(
    '%s finds the place 달빛 식당',
    (query) => {
      const place = createPlace({ name: '달빛 식당' });

      expect(searchIds(query, [place])[0]).toBe(place.id);
    },
  );

  test('exact matches precede prefixes, which precede substrings', () => {
    const places = ['Old vinyl', 'Vinyl bar', 'Vinyl'].map((name) => createPlace({ name }));

    const names = searchLocations('vinyl', { places }).map(({ nameEn }) => nameEn);

    expect(names).toEqual(['Vinyl', 'Vinyl bar', 'Old vinyl']);
  });

  test('a venue with several visits is one result', () => {
    const visits = [createPlace({ venueId: 'venue' }), createPlace({ venueId: 'venue' })];

    expect(searchIds('rooftop', visits)).toHaveLength(1);
  });

  test('a place and the entry that it is linked to are one result', () => {
    const place = createPlace({ name: '밍글스', michelinId: 'm001' });

    expect(searchIds('밍글스', [place])).toEqual([place.id]);
  });

  test('deleted places and wish areas are not results', () => {
    const places = [createPlace({ deleted: true }), createWish({ isWishArea: true })];

    expect(searchIds('rooftop', places)).toEqual([]);
  });

  test('a place abroad is found, with a null dongCode', () => {
    const places = [createPlace(LOCATIONS.tokyo)];

    expect(searchLocations('rooftop', { places })).toMatchObject([{ dongCode: null }]);
  });

  test('a line feed in a name does not shift the following places', () => {
    const places = [createPlace({ name: 'First\nfloor' }), createPlace({ name: 'Vinyl' })];

    expect(searchIds('vinyl', places)).toEqual([places[1].id]);
  });

  test('many matching places leave room for the dong', () => {
    const places = Array.from({ length: 50 }, () => createPlace({ name: '연남 책방' }));

    expect(searchIds('연나', places)).toContain(YEONNAM);
  });
});

test.each(['', ' \n', '.*', '(', 'zzzzzz', 'no such location', 'constructor', 'x'.repeat(500)])(
  'the query %j has no results',
  (query) => {
    expect(searchLocations(query)).toEqual([]);
  },
);

test.each(['ㅇ', 's'])('the one-letter query %s is limited to 20 results', (query) => {
  expect(searchLocations(query)).toHaveLength(20);
});
