function createCharacterMap(sourceCharacters, targetCharacters) {
  return new Map(
    [...sourceCharacters].map((character, index) => [character, targetCharacters[index]]),
  );
}

const RUSSIAN_KEYBOARD = createCharacterMap(
  'qwertyuiop[]asdfghjkl;\'zxcvbnm,.`{}:"<>~?',
  'йцукенгшщзхъфывапролджэячсмитьбюёхъжэбюё,',
);
const HOMOGLYPHS = createCharacterMap('aceopxykABCEHKMOPTXë', 'асеорхукАВСЕНКМОРТХё');
const LATIN_LETTERS = createCharacterMap('abcdefghijklmnopqrstuvwyz', 'абцдефгхийклмнопкрстуввыз');

/** Letters that are confused in writing or merged by transliteration, and Tatar and Bashkir letters. */
const FOLDED_LETTERS = createCharacterMap('ёэйыщәөүҗңһғҡҙҫ', 'ееиишаоужнхгкзс');

/** Applied in order, before `LATIN_LETTERS`. */
const LATIN_SEQUENCES = [
  [/shch|sch/g, 'щ'],
  [/zh/g, 'ж'],
  [/kh/g, 'х'],
  [/ch/g, 'ч'],
  [/sh/g, 'ш'],
  [/ts(?!k)/g, 'ц'],
  [/x/g, 'кс'],
  [/[yj]a|(?<!av)ia/g, 'я'],
  [/[yji]u/g, 'ю'],
  [/[yj]e(?![a-z])/g, 'ые'],
  [/[yj]e|(?<!a)[yj]o/g, 'е'],
];

function mapCharacters(text, characterMap) {
  return Array.from(text, (character) => characterMap.get(character) ?? character).join('');
}

function transliterateWord(word) {
  const partlyCyrillicWord = LATIN_SEQUENCES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word.toLowerCase(),
  );
  return mapCharacters(partlyCyrillicWord, LATIN_LETTERS);
}

/** A Latin word is read by sound. A lone Latin letter, or one in a Cyrillic word, is read by shape. */
function convertToCyrillic(text) {
  const isTransliterated = /[a-z]{3}/i.test(text) && !/[а-я]{3}/i.test(text);
  const source = isTransliterated ? text.toLowerCase().replace(/(?<=[a-z])['’]/g, '') : text;
  return source.replace(/\p{L}+/gu, (word) =>
    transliterateWord(/^[a-z]{2,}$/i.test(word) ? word : mapCharacters(word, HOMOGLYPHS)),
  );
}

/**
 * Returns the lower-case Cyrillic form in which queries and stored names are compared.
 * @param {string} text
 * @returns {string}
 */
export function normalizeSpelling(text) {
  const visibleText = text.normalize('NFC').replace(/[\p{M}\p{Cf}]/gu, '');
  const cyrillicText = /[a-zë]/i.test(visibleText) ? convertToCyrillic(visibleText) : visibleText;
  return mapCharacters(cyrillicText.toLowerCase(), FOLDED_LETTERS).replace(/[ьъ]/g, '');
}

/**
 * Returns the text that the same keys produce in the Russian keyboard layout.
 * @param {string} text
 * @returns {string}
 */
export function switchKeyboardLayout(text) {
  return mapCharacters(text.toLowerCase(), RUSSIAN_KEYBOARD).replace(/(?<!\d)\//g, '.');
}
