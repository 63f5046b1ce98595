/** Returns a function that replaces each source character with the target at the same index. */
function createTranslator(sourceCharacters, targetCharacters) {
  const pattern = new RegExp(`[${RegExp.escape(sourceCharacters)}]`, 'g');
  return (text) =>
    text.replace(pattern, (character) => targetCharacters[sourceCharacters.indexOf(character)]);
}

const translateKeys = createTranslator(
  'qwertyuiop[]asdfghjkl;\'zxcvbnm,.`{}:"<>~?',
  'йцукенгшщзхъфывапролджэячсмитьбюёхъжэбюё,',
);
const translateHomoglyphs = createTranslator('aceopxykABCEHKMOPTXë', 'асеорхукАВСЕНКМОРТХё');
const translateLatinLetters = createTranslator(
  'abcdefghijklmnopqrstuvwyz',
  'абцдефгхийклмнопкрстуввыз',
);

/** Letters that are confused in writing or merged by transliteration, and Tatar and Bashkir letters. */
const mergeSimilarLetters = createTranslator('ёэйыщәөүҗңһғҡҙҫ', 'ееиишаоужнхгкзс');

/** Applied in order, before `translateLatinLetters`. */
const LATIN_SEQUENCES = [
  [/shch|sch/g, 'щ'],
  [/zh/g, 'ж'],
  [/kh/g, 'х'],
  [/ch/g, 'ч'],
  [/sh/g, 'ш'],
  [/ts(?!k)/g, 'ц'],
  [/x/g, 'кс'],
  [/[yji]a/g, 'я'],
  [/[yji]u/g, 'ю'],
  [/[yj]e(?![a-z])/g, 'ые'],
  [/[yj]e|(?<!a)[yj]o/g, 'е'],
  [/['’]/g, ''],
];

/** Stress marks, invisible characters, and characters that take two UTF-16 code units. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\u{10000}-\u{10FFFF}]/gu;

function transliterateWord(word) {
  const partlyCyrillicWord = LATIN_SEQUENCES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word.toLowerCase(),
  );
  return translateLatinLetters(partlyCyrillicWord);
}

/** A Latin word is read by sound. A lone Latin letter, or one in a Cyrillic word, is read by shape. */
function convertToCyrillic(text) {
  const isTransliterated = /[a-z]{3}/i.test(text) && !/[а-я]{3}/i.test(text);
  const source = isTransliterated ? text.toLowerCase() : text;
  return source.replace(/\p{L}[\p{L}'’]*/gu, (word) =>
    transliterateWord(/^[a-z'’]{2,}$/i.test(word) ? word : translateHomoglyphs(word)),
  );
}

/**
 * Returns the lower-case Cyrillic form in which queries and stored names are compared.
 * @param {string} text
 * @returns {string}
 */
export function normalizeSpelling(text) {
  const visibleText = text.normalize('NFC').replace(IGNORED_CHARACTERS, '');
  const cyrillicText = /[a-zë]/i.test(visibleText) ? convertToCyrillic(visibleText) : visibleText;
  return mergeSimilarLetters(cyrillicText.toLowerCase()).replace(/[ьъ]/g, '');
}

/**
 * Returns the text that the same keys produce in the Russian keyboard layout.
 * @param {string} text
 * @returns {string}
 */
export function switchKeyboardLayout(text) {
  return translateKeys(text.toLowerCase()).replace(/(?<!\d)\//g, '.');
}

/**
 * Respells a transliteration so that each ambiguous sequence gets its rarer reading: «iu» as иу,
 * not ю; «sho» as схо, not шо; «tsk» as цк, not тск.
 * @param {string} text
 * @returns {string}
 */
export function respellTransliteration(text) {
  return text.replace(/(?<![aeiou])i(?=[au])|s(?=ho(?!s))/gi, "$&'").replace(/tsk/gi, 'ck');
}

/**
 * Returns the text, and also its compounds written as one word: Ново-Садовая, НовоСадовая.
 * @param {string} text
 * @returns {string[]}
 */
export function listCompoundSpellings(text) {
  const joinedText = text.replace(/(?<=\p{L}{2}[ое])-(?=\p{L}{4})/giu, '');
  return joinedText === text ? [text] : [text, joinedText];
}
