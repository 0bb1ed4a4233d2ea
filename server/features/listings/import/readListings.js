import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Refusal } from '@genchi/domain/errors';
import { IMPORT_LIMITS } from '@genchi/domain/eventImport';
import { readDelimited } from './delimited.js';
import { HEADER_SEARCH_ROWS, isHeader, readHeader } from './header.js';
import { dayOrderOf, readListingRow } from './listingRow.js';
import { readWorkbook } from './workbook.js';

const WORKBOOK_NAME = /\.(xls.?|ods|numbers)$/i;
const ZIP_SIGNATURE = '504b0304';
const ROWS_PER_TURN = 50;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

// A ruled line, such as ------, counts as an empty row.
const isFilled = cells => cells.some(cell => LETTER_OR_DIGIT.test(cell));

const filledRowsFromHeader = ({ name, rows }) => {
  const headerAt = rows.slice(0, HEADER_SEARCH_ROWS).findIndex(isHeader);
  return headerAt === -1
    ? []
    : rows
        .map((cells, at) => ({
          sheet: name,
          row: at + 1,
          cells,
          opensSheet: at === headerAt,
        }))
        .slice(headerAt)
        .filter(({ cells }) => isFilled(cells));
};

// Each row is read by the nearest header above it, so tables may be stacked or spread over sheets.
const sortRows = rows => {
  const headers = [];
  const entries = [];
  for (const { cells, opensSheet, ...place } of rows) {
    const header = isHeader(cells) && readHeader(cells);
    if (header && (opensSheet || header.faults.length === 0)) {
      headers.push({ place, ...header });
    } else if (entries.length < IMPORT_LIMITS.rows) {
      entries.push({ place, cells, header: headers.at(-1) });
    } else {
      throw new Refusal('import_too_many_rows', { values: IMPORT_LIMITS });
    }
  }
  return { headers, entries };
};

const placed = ({ place, faults }) =>
  faults.map(fault => ({ ...place, ...fault }));

/** A file's sound `listings` and its `errors`, each with the row number that a spreadsheet shows. */
export const readListings = async ({ filename, bytes }, encoding) => {
  const isWorkbook =
    WORKBOOK_NAME.test(filename) ||
    bytes.toString('hex', 0, 4) === ZIP_SIGNATURE;
  const sheets = isWorkbook
    ? await readWorkbook(bytes)
    : readDelimited(bytes, encoding);
  const { headers, entries } = sortRows(sheets.flatMap(filledRowsFromHeader));
  if (entries.length === 0) {
    throw new Refusal(headers.length > 0 ? 'import_empty' : 'header_not_found');
  }

  const listings = [];
  const errors = headers.flatMap(placed);
  const readable = entries.filter(({ header }) => header.faults.length === 0);
  const dayOrder = dayOrderOf(readable);
  for (const [at, { place, ...row }] of readable.entries()) {
    const { listing, faults } = readListingRow(row, dayOrder);
    errors.push(...placed({ place, faults }));
    if (listing) {
      listings.push({ ...place, ...listing });
    }
    if (at % ROWS_PER_TURN === 0) {
      await letOthersRun();
    }
  }
  const ignoredColumns = [
    ...new Set(headers.flatMap(({ ignored }) => ignored)),
  ];
  return { listings, errors, ignoredColumns };
};
