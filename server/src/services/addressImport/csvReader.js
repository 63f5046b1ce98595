import { createReadStream } from 'node:fs';
import { compose } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';

/** @import { SourceRecord } from './recordValidator.js' */

const COLUMN_NAMES = ['locality', 'street', 'house', 'lat', 'lon'];
const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_LINE = 20;
const REPLACEMENT_CHARACTER = '\uFFFD';

function parseFile(filePath, options) {
  const decompressors = /\.gz$/i.test(filePath) ? [createGunzip()] : [];
  const parser = parse({
    bom: true,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ...options,
  });
  return compose(createReadStream(filePath), ...decompressors, parser);
}

async function findHeader(filePath) {
  for (const delimiter of DELIMITERS) {
    for await (const { record, info } of parseFile(filePath, {
      delimiter,
      skip_records_with_error: true,
    })) {
      if (info.lines > MAX_HEADER_LINE) break;
      const names = record.map((name) => name.trim().toLowerCase());
      if (COLUMN_NAMES.every((name) => names.includes(name))) {
        return { delimiter, names, line: info.lines };
      }
    }
  }
  throw new Error(
    `no header row with the columns ${COLUMN_NAMES.join(', ')} in the first ${MAX_HEADER_LINE} lines`,
  );
}

/**
 * Streams the records of a `.csv` or `.csv.gz` file, skipping title rows and empty rows.
 * @param {string} filePath
 * @returns {AsyncGenerator<SourceRecord>}
 */
export async function* readCsvRecords(filePath) {
  const { delimiter, names, line } = await findHeader(filePath);
  for await (const { record, info } of parseFile(filePath, { delimiter, from_line: line + 1 })) {
    const position = `line ${info.lines}`;
    if (record.some((value) => value.includes(REPLACEMENT_CHARACTER))) {
      throw new Error(`${position} is not valid UTF-8; save the file as "CSV UTF-8"`);
    }
    const valueCount = record.findLastIndex((value) => value.trim() !== '') + 1;
    if (valueCount > names.length) {
      yield {
        position,
        cause: `${valueCount} values for ${names.length} columns; quote values that contain "${delimiter}"`,
      };
    } else if (valueCount > 0) {
      yield {
        position,
        fields: Object.fromEntries(names.map((name, index) => [name, record[index]])),
      };
    }
  }
}
