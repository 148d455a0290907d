import { APPLICATION_ID } from '../../constants/application.js';
import { findMichelinEntry } from '../michelin/michelinEntries.js';

const URL_BUILDERS = {
  naver: ({ encodedName, lat, lng }) => ({
    appUrl: `nmap://place?lat=${lat}&lng=${lng}&name=${encodedName}&appname=${APPLICATION_ID}`,
    webUrl: `https://map.naver.com/p/search/${encodedName}`,
  }),
  kakao: ({ encodedName, lat, lng }) => ({
    appUrl: `kakaomap://look?p=${lat},${lng}`,
    webUrl: `https://map.kakao.com/link/map/${encodedName},${lat},${lng}`,
  }),
};

export const MAP_PROVIDERS = Object.keys(URL_BUILDERS);

/** Returns `{ appUrl, webUrl }` for one of MAP_PROVIDERS. `appUrl` needs the provider's app. */
export function buildDirectionsUrls(provider, { name, lat, lng, michelinId }) {
  // Both providers list the guide's restaurants under their Korean names.
  const listedName = findMichelinEntry(michelinId)?.nameKo ?? name;
  // Commas separate the fields of a Kakao link.
  const encodedName = encodeURIComponent(listedName.replaceAll(',', ''));
  return URL_BUILDERS[provider]({ encodedName, lat, lng });
}
