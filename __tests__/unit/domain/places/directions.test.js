import { buildDirectionsUrls } from '../../../../domain/places/directions.js';

const DESTINATION = { name: 'Fish & chips, 2/F', lat: 37.5635, lng: 126.9225 };
const ENCODED_NAME = 'Fish%20%26%20chips%202%2FF';

test('the Naver URLs carry the encoded name and the application id', () => {
  expect(buildDirectionsUrls('naver', DESTINATION)).toEqual({
    appUrl: `nmap://place?lat=37.5635&lng=126.9225&name=${ENCODED_NAME}&appname=app.duri`,
    webUrl: `https://map.naver.com/p/search/${ENCODED_NAME}`,
  });
});

test('the Kakao URLs have commas only between their fields', () => {
  expect(buildDirectionsUrls('kakao', DESTINATION)).toEqual({
    appUrl: 'kakaomap://look?p=37.5635,126.9225',
    webUrl: `https://map.kakao.com/link/map/${ENCODED_NAME},37.5635,126.9225`,
  });
});

test('a place in the guide is searched for by its Korean name', () => {
  const { webUrl } = buildDirectionsUrls('naver', { ...DESTINATION, michelinId: 'm001' });

  expect(decodeURI(webUrl)).toBe('https://map.naver.com/p/search/밍글스');
});
