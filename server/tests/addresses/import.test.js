import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/connection.js';
import { houses, streets } from '../../src/models/address.js';
import { openAddressWriter } from '../../src/services/addressImport/addressWriter.js';
import {
  importAddressFiles,
  storeSampleAddresses,
} from '../../src/services/addressImport/index.js';
import { getCity } from '../../src/services/cityService.js';
import { setUpTestServer } from '../support/testServer.js';
import { formatCsv, getSuggestions, getSuggestionTexts, writeTemporaryFile } from './support.js';

const BAUMANA_LINE = 'Казань,улица Баумана,19,55.79,49.115';
const PUSHKINA_LINE = 'Казань,улица Пушкина,52,55.792,49.125';
const PUSHKINA_ROW = {
  locality: 'Казань',
  street: 'улица Пушкина',
  house: '52',
  lat: 55.792,
  lon: 49.125,
};

const server = setUpTestServer();

async function importContent(content, { fileName, ...options } = {}) {
  return importAddressFiles(server.db, [await writeTemporaryFile(content, fileName)], options);
}

async function storeSample() {
  await storeSampleAddresses(server.db, await getCity(server.db, 'kazan'), [PUSHKINA_ROW]);
}

beforeEach(async () => {
  await server.db.delete(houses);
  await server.db.delete(streets);
});

describe('file formats', () => {
  it.each([
    ['plain CSV', formatCsv(BAUMANA_LINE)],
    ['gzip', gzipSync(formatCsv(BAUMANA_LINE)), 'addresses.csv.gz'],
    ['a byte order mark and CRLF', `\uFEFF${formatCsv(BAUMANA_LINE).replaceAll('\n', '\r\n')}`],
    [
      'semicolons and decimal commas',
      'locality;street;house;lat;lon\nКазань;улица Баумана;19;55,79;49,115',
    ],
    ['mixed line ends', formatCsv(`${PUSHKINA_LINE}\r\n${BAUMANA_LINE}`).replace('\n', '\r')],
    [
      'tabs, beyond the lines that can hold the header',
      formatCsv(...Array(30).fill(BAUMANA_LINE)).replaceAll(',', '\t'),
    ],
    ['a header in another case', `Locality, STREET ,House,Lat,Lon\n${BAUMANA_LINE}`],
    [
      'reordered and extra columns',
      'id,lon,lat,house,street,locality\n1,49.115,55.79,19,улица Баумана,Казань',
    ],
    [
      'a title row and empty rows',
      `Адреса "Казань", 2027\n\n${formatCsv(',,,,', BAUMANA_LINE, '')}`,
    ],
    ['padded values', formatCsv(' Казань ,улица\u00A0 Баумана, 19 , 55.79 ,49.115')],
    ['an empty locality inside the city', formatCsv(',улица Баумана,19,55.79,49.115')],
  ])('reads %s', async (_, content, fileName) => {
    await importContent(content, { fileName });

    expect(await getSuggestions(server, 'Баумана 19')).toMatchObject([
      { title: 'улица Баумана, 19', locality: 'Казань', lat: 55.79, lon: 49.115 },
    ]);
  });

  it.each([
    ['a missing column', 'locality,street,house,lat\n', 'no header row with the columns'],
    ['an empty file', '', 'no header row with the columns'],
    [
      'Windows-1251 text',
      Buffer.from(formatCsv('\xca\xe0,\xf3\xeb,1,55.79,49.1'), 'latin1'),
      'line 2 is not valid UTF-8',
    ],
    [
      'an unclosed quote',
      formatCsv(BAUMANA_LINE, '"Казань,улица Мира,1,55.79,49.1'),
      'Quote Not Closed',
    ],
    [
      'swapped coordinates',
      formatCsv('Казань,улица Баумана,19,49.115,55.79'),
      'none of its 1 rows is usable',
    ],
    [
      'a truncated archive',
      gzipSync(formatCsv(BAUMANA_LINE)).subarray(0, 40),
      'unexpected end of file',
      'a.csv.gz',
    ],
    ['another extension', '', 'expected a .csv, .csv.gz or .osm.pbf file', 'a.xlsx'],
  ])('refuses %s', async (_, content, expectedMessage, fileName) => {
    await expect(importContent(content, { fileName })).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['Казань,улица Мира,,55.79,49.1', 'house "" has no number'],
    ['Казань,улица Мира,01.фев,55.79,49.1', 'house "01.фев" is a date; format the column as text'],
    ['Казань,улица Мира,1,,49.1', 'lat "" is not a decimal number from -90 to 90'],
    ['Казань,улица Мира,1,55.79,490', 'lon "490" is not a decimal number from -180 to 180'],
    ['Казань,,1,55.79,49.1', 'street is empty'],
    [',,1,55.79,49.1', 'street "" and locality are empty'],
    ['Казань,Ми\0ра,1,55.79,49.1', 'street "Ми\\u0000ра" contains a control character'],
    ['Казань,улица Мира,1,55,79,49,1', '7 values for 5 columns; quote values that contain ","'],
    ['Сочи,улица Мира,1,43.6,39.7', 'lat and lon are outside every service area'],
  ])('reports the line and the cause of the rejected row %j', async (line, cause) => {
    const rejections = [];

    await importContent(formatCsv(BAUMANA_LINE, line), {
      onRejection: (rejection) => rejections.push(rejection),
    });

    expect(rejections).toMatchObject([{ position: 'line 3', cause }]);
  });
});

describe('stored addresses', () => {
  it('assigns an address to every city whose service area contains it', async () => {
    const addedCounts = await importContent(formatCsv('Жигулёвск,улица Мира,1,53.4,49.7'));

    expect(addedCounts).toEqual({ samara: 1, tolyatti: 1 });
  });

  it('stores a street whose houses span several batches', async () => {
    const lines = Array.from(
      { length: 4500 },
      (_, index) => `Казань,улица Мира,${index + 1},55.79,49.1`,
    );

    expect(await importContent(formatCsv(...lines))).toEqual({ kazan: 4500 });
  });

  it('adds nothing when a file is imported twice', async () => {
    await importContent(formatCsv(BAUMANA_LINE));

    expect(await importContent(formatCsv(BAUMANA_LINE))).toEqual({ kazan: 0 });
  });

  it('stores an address once when two imports run at the same time', async () => {
    await Promise.all([
      importContent(formatCsv(BAUMANA_LINE)),
      importContent(formatCsv(BAUMANA_LINE)),
    ]);

    expect(await server.db.$count(houses)).toBe(1);
  });

  it.each([
    ['keeps the earlier addresses by default', false, ['улица Пушкина, 52']],
    ['deletes the earlier addresses when replacing', true, []],
  ])('%s', async (_, shouldReplace, expectedTexts) => {
    await importContent(formatCsv(PUSHKINA_LINE));

    await importContent(formatCsv(BAUMANA_LINE), { shouldReplace });

    expect(await getSuggestionTexts(server, 'Пушкина 52')).toEqual(expectedTexts);
  });

  it('replaces only the cities that the files cover', async () => {
    await importContent(formatCsv(PUSHKINA_LINE));

    await importContent(formatCsv('Москва,Тверская улица,7,55.76,37.61'), { shouldReplace: true });

    expect(await getSuggestionTexts(server, 'Пушкина 52')).toEqual(['улица Пушкина, 52']);
  });

  it('leaves the earlier data intact when a later file fails', async () => {
    await importContent(formatCsv(PUSHKINA_LINE));
    const validPath = await writeTemporaryFile(formatCsv(BAUMANA_LINE));

    const failingImport = importAddressFiles(server.db, [validPath, `${validPath}.missing.csv`], {
      shouldReplace: true,
    });

    await expect(failingImport).rejects.toThrow('no such file');
    expect(await server.db.select({ label: houses.label }).from(houses)).toEqual([{ label: '52' }]);
  });

  it('answers from the earlier data while a replacement is uncommitted', async () => {
    await importContent(formatCsv(BAUMANA_LINE));

    const textsDuringImport = await runTransaction(server.db, async (tx) => {
      const writer = await openAddressWriter(tx, await getCity(tx, 'kazan'), {
        shouldReplace: true,
      });
      await writer.writeRow(PUSHKINA_ROW);
      await writer.finishWriting();
      return getSuggestionTexts(server, 'Баумана 19');
    });

    expect(textsDuringImport).toEqual(['улица Баумана, 19']);
  });
});

describe('sample addresses', () => {
  it('are found by search', async () => {
    await storeSample();

    expect(await getSuggestionTexts(server, 'Пушкина 52')).toEqual(['улица Пушкина, 52']);
  });

  it('are replaced by an import', async () => {
    await storeSample();

    await importContent(formatCsv(BAUMANA_LINE));

    expect(await getSuggestions(server, 'Пушкина')).toEqual([]);
  });

  it('are not added to imported addresses', async () => {
    await importContent(formatCsv(BAUMANA_LINE));

    await storeSample();

    expect(await getSuggestions(server, 'Пушкина')).toEqual([]);
  });
});
