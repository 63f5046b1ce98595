import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { importAddressFiles } from '../../src/services/addressImport/index.js';
import { getSuggestions, getSuggestionTexts, writeTemporaryFile } from '../addresses/support.js';
import { setUpTestServer } from '../support/testServer.js';

const MAP_PATH = path.join(import.meta.dirname, '../addresses/fixtures/addresses.opl');

const server = setUpTestServer();
const mapBytes = execFileSync('osmium', ['cat', '--output-format=pbf', MAP_PATH]);

async function importMap({ content = mapBytes, ...options } = {}) {
  return importAddressFiles(server.db, [await writeTemporaryFile(content, 'map.osm.pbf')], options);
}

describe('importing an .osm.pbf file through osmium', () => {
  it('stores each address once', async () => {
    expect(await importMap({ shouldReplace: true })).toEqual({ kazan: 6, 'naberezhnye-chelny': 1 });
  });

  it('puts a building at the centre of its outline', async () => {
    await importMap();

    expect(await getSuggestions(server, 'Баумана 44')).toMatchObject([
      { lat: 55.7901, lon: 49.1102 },
    ]);
  });

  it.each([
    ['a multipolygon building', 'Кремлевская 2', 'Кремлёвская улица, 2', 'kazan'],
    ['the second address of a corner house', 'Пушкина 8', 'улица Пушкина, 8', 'kazan'],
    ['addr:place', 'Новый город 8/01', 'Новый город, 8/01', 'naberezhnye-chelny'],
    ['the locality in addr:city', 'Полевая 4', 'Сокуры, Полевая улица, 4', 'kazan'],
    [
      'the locality of the surrounding outline',
      'Озерная 18',
      'Осиново, Озёрная улица, 18',
      'kazan',
    ],
    ['the locality of a nearby point', 'Дачная 3', 'Усады, Дачная улица, 3', 'kazan'],
  ])('reads %s', async (_, query, expectedText, cityId) => {
    await importMap();

    expect(await getSuggestionTexts(server, query, cityId)).toEqual([expectedText]);
  });

  it('reports a rejected object by its id', async () => {
    const positions = [];

    await importMap({ onRejection: ({ position }) => positions.push(position) });

    expect(positions).toEqual(['node 25']);
  });

  it("fails with osmium's message on a truncated file", async () => {
    await expect(importMap({ content: mapBytes.subarray(0, -20) })).rejects.toThrow(
      'osmium exited with code 1: PBF error',
    );
  });
});
