import { isAscii, isUtf8 } from 'node:buffer';
import { Refusal } from '@genchi/domain/errors';
import { IMPORT_LIMITS } from '@genchi/domain/eventImport';
import { CsvError, parse } from 'csv-parse/sync';
import { HEADER_SEARCH_ROWS, isHeader } from './header.js';

const DELIMITERS = ['\t', ',', ';', '|'];
const MAX_ROWS_WITH_BLANKS = 4 * IMPORT_LIMITS.rows;
const HEADER_SEARCH_LENGTH = 64 * 1024;
const WRONG_ENCODING = { 'utf-8': 'not_utf8', shift_jis: 'not_shift_jis' };

const AS_SPREADSHEETS_WRITE = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

const decode = (bytes, encoding) => {
  // Japanese in UTF-8 is often valid Shift_JIS too, where it would be listed as nonsense.
  if (encoding === 'shift_jis' && isUtf8(bytes) && !isAscii(bytes)) {
    throw new Refusal(WRONG_ENCODING[encoding]);
  }
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(WRONG_ENCODING[encoding]);
  }
};

const revealsHeader = (text, delimiter) =>
  parse(text, {
    ...AS_SPREADSHEETS_WRITE,
    delimiter,
    to: HEADER_SEARCH_ROWS,
    skip_records_with_error: true,
  }).some(isHeader);

const parseRows = (text, delimiter) => {
  try {
    return parse(text, {
      ...AS_SPREADSHEETS_WRITE,
      delimiter,
      to: MAX_ROWS_WITH_BLANKS,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new Refusal('unclosed_quote', { values: { row: error.records + 1 } })
      : error;
  }
};

/** A CSV file or pasted cells, as one sheet. The separator is the one that the header row uses. */
export const readDelimited = (bytes, encoding) => {
  const text = decode(bytes, encoding);
  const opening = text.slice(0, HEADER_SEARCH_LENGTH);
  const delimiter = DELIMITERS.find(sign => revealsHeader(opening, sign));
  const rows = delimiter ? parseRows(text, delimiter) : [];
  if (rows.length === MAX_ROWS_WITH_BLANKS) {
    throw new Refusal('import_too_many_rows', { values: IMPORT_LIMITS });
  }
  return [{ rows }];
};
