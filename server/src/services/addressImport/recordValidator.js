import { z } from 'zod';

/**
 * What a reader yields: raw `fields`, or the `cause` for which it could not read them.
 * @typedef {{ position: string, fields?: Record<string, unknown>, cause?: string }} SourceRecord
 * @typedef {{ locality: string, street: string, house: string, lat: number, lon: number }} AddressRow
 */

const MAX_NAME_LENGTH = 120;
const MAX_HOUSE_LENGTH = 30;

/** A spreadsheet reads the house «1/2» as a date and saves it as 01.фев, 1-Feb or 01.02.2027. */
const DATE_PATTERN =
  /янв|фев|мар|апр|ма[йя]|июн|июл|авг|сен|окт|ноя|дек|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|^\d+[./]\d+[./]\d{4}$|^\d{4}-\d\d-\d\d$/i;

function createCleanedTextSchema(maxLength) {
  return z
    .string()
    .overwrite((text) =>
      text
        .normalize('NFC')
        .replace(/\p{Cf}/gu, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .max(maxLength, `is longer than ${maxLength} characters`)
    .regex(/^\P{Cc}*$/u, 'contains a control character')
    .default('');
}

function createCoordinateSchema(maxDegrees) {
  const error = `is not a decimal number from -${maxDegrees} to ${maxDegrees}`;
  return z.coerce
    .string()
    .trim()
    .regex(/^[-+]?\d+([.,]\d+)?$/, error)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().min(-maxDegrees, error).max(maxDegrees, error));
}

const addressRowSchema = z
  .object({
    locality: createCleanedTextSchema(MAX_NAME_LENGTH),
    street: createCleanedTextSchema(MAX_NAME_LENGTH),
    house: createCleanedTextSchema(MAX_HOUSE_LENGTH)
      .refine((house) => /\d/.test(house), 'has no number')
      .refine((house) => !DATE_PATTERN.test(house), 'is a date; format the column as text'),
    lat: createCoordinateSchema(90),
    lon: createCoordinateSchema(180),
  })
  .refine((row) => row.street || row.locality, {
    path: ['street'],
    error: 'and locality are empty',
  });

/**
 * Returns the cleaned row of a record, or the cause of its rejection.
 * @param {SourceRecord} record
 * @returns {{ row?: AddressRow, cause?: string }}
 */
export function validateRecord({ fields, cause }) {
  if (cause) return { cause };
  const { data, error } = addressRowSchema.safeParse(fields);
  if (data) return { row: data };
  const [{ path, message }] = error.issues;
  return { cause: `${path[0]} ${JSON.stringify(fields[path[0]] ?? '')} ${message}` };
}
