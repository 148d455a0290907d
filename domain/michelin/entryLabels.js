/** Returns the name of `entry` in the language other than `language`, or null if it is the same. */
export function getSecondaryName({ nameKo, nameEn }, language) {
  if (nameKo === nameEn) {
    return null;
  }
  return language === 'ko' ? nameEn : nameKo;
}

export function getLocalizedCuisine({ cuisineKo, cuisineEn }, language) {
  return language === 'ko' ? cuisineKo : cuisineEn;
}
