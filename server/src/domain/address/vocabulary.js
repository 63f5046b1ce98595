import { normalizeSpelling } from './spelling.js';

function splitWords(text) {
  return normalizeSpelling(text).split(/\s+/);
}

/** Turns `{ meaning: 'spelling spelling' }` into a map from each spelling to all of its meanings. */
function indexBySpelling(table) {
  const meaningsBySpelling = new Map();
  for (const [meaning, spellings] of Object.entries(table)) {
    for (const spelling of splitWords(spellings)) {
      meaningsBySpelling.set(spelling, [...(meaningsBySpelling.get(spelling) ?? []), meaning]);
    }
  }
  return meaningsBySpelling;
}

export const STREET_TYPES = indexBySpelling({
  street: 'улица улиц ули ул street',
  avenue: 'проспект проспек проспе просп пр-кт пр-т прт пр',
  lane: 'переулок переуло переул переу пер',
  passage: 'проезд пр-зд пр-д пр',
  boulevard: 'бульвар бульв бул б-р',
  embankment: 'набережная наб',
  square: 'площадь пл',
  highway: 'шоссе ш',
  deadEnd: 'тупик туп',
  tract: 'тракт тр-т тр',
  alley: 'аллея ал',
  line: 'линия лин',
  descent: 'спуск',
  block: 'квартал кв-л',
  microdistrict: 'микрорайон мкр-н мкрн мкр м-н',
  complex: 'комплекс жк',
  allotments: 'снт сдт днт днп тсн дск спк с/т ст',
});

/** Words that an address means the same with or without. */
export const FILLER_WORDS = new Set(
  splitWords(`россия рф рт город гор г село с деревня дер д посёлок пос п пгт рп кп дп станица
    ст-ца хутор район р-н округ поселение сельское городское городской муниципальный жилой массив
    коттеджный территория тер имени им дом номер кв квартира офис подъезд этаж`),
);

/** Words that distinguish two streets of one name, so that omitting one changes the street. */
export const QUALIFIER_WORDS = new Set(
  splitWords(`большая большой малая малый мало средняя средний средне верхняя верхний верхне нижняя
    нижний нижне новая новый ново старая старый старо поперечная поперечно`),
);

/** Words before a house number, by their short form. */
export const HOUSE_PREFIXES = indexBySpelling({
  '': 'дом д здание зд',
  вл: 'владение влд вл',
  дв: 'домовладение двлд дв',
  уч: 'участок уч',
  к: 'корпус корп к',
  с: 'строение стр с',
});

/** Words after a house number, by their short form. */
export const HOUSE_MARKERS = indexBySpelling({
  '': 'литера литер лит буква дробь',
  к: 'корпус корпу корп кор',
  с: 'строение строен стр ст',
  соор: 'сооружение соор',
  бл: 'блок бл',
  пав: 'павильон пав',
});

/** Endings written after the digits of an ordinal or an inflected number: 2-я, 2-ая, 26-ти. */
export const NUMBER_ENDINGS = new Set(splitWords('я ая ий ой ое ые го ого ти ми'));

const ORDINAL_STEMS = splitWords(`перв втор трет четвёрт пят шест седьм восьм девят десят
  одиннадцат двенадцат тринадцат четырнадцат пятнадцат шестнадцат семнадцат восемнадцат
  девятнадцат двадцат`);
const ORDINAL_ENDINGS = splitWords('ая ья ый ой ое ье ого ьего');

/** Maps a spelled-out ordinal to its digits: вторая → 2. */
export const ORDINAL_WORDS = new Map(
  ORDINAL_STEMS.flatMap((stem, index) =>
    ORDINAL_ENDINGS.map((ending) => [stem + ending, String(index + 1)]),
  ),
);

export const CITY_NICKNAMES = {
  moscow: ['мск'],
  'saint-petersburg': ['петербург', 'питер', 'спб'],
  'nizhny-novgorod': ['н новгород'],
  novosibirsk: ['нск'],
  yekaterinburg: ['екб'],
  'rostov-on-don': ['ростов'],
  'naberezhnye-chelny': ['наб челны', 'челны'],
};
