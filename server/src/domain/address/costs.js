/**
 * What each difference between a query and an address costs. Results are ranked by the sum, lowest
 * first, so the order of these values is the ranking policy: for example, house 8А in the city
 * (`houseExtended`) precedes house 8 in a village (`suburb`).
 */
export const COSTS = {
  typeSynonym: 0.05,
  omittedDetail: 0.05,
  localityMatch: 0.2,
  cityDistrict: 0.3,
  initial: 0.3,
  omittedWord: 0.4,
  unknownFiller: 0.4,
  housePrefixDiffers: 0.5,
  omittedLocalityWord: 0.7,
  houseMarkersDiffer: 1,
  unknownLetter: 1.5,
  omittedLastWord: 1.5,
  expandedInitial: 1.5,
  houseShortened: 1.8,
  houseExtended: 2,
  lastNumberInName: 2.2,
  unfinishedWord: 2.5,
  houseSuffixDiffers: 2.6,
  omittedQualifier: 2.8,
  typeDiffers: 3,
  streetNotTyped: 3.5,
  houseMissing: 4,
  suburb: 4.5,
  typo: 5,
  twoTypos: 7,
  unknownWord: 8,
};

/** Results that cost this much more than the best one are not offered. */
export const MAX_COST_GAP = 4.9;
