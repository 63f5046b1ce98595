// Up to four digits, so a postal code does not match, then the letter, fraction or building.
const NUMBER_PATTERN =
  /\b\d{1,4}(?!\d)[^\s,]*(?:,?\s+(?:к|корп|корпус|с|стр|строение)\.?\s*\d+|\s[а-я](?=,|$))?/gi;

/**
 * Finds the house number in a search text for which the server knows only the street.
 * @param {string} searchText
 * @param {string} streetName A number in the name, as in `улица 8 Марта`, is not the house.
 * @returns {string | undefined}
 */
export function findTypedHouse(searchText, streetName) {
  const [firstNumber, secondNumber] = searchText.match(NUMBER_PATTERN) ?? [];
  const [streetNumber] = streetName.match(/\d+/) ?? [];
  return parseInt(firstNumber, 10) === Number(streetNumber) ? secondNumber : firstNumber;
}
