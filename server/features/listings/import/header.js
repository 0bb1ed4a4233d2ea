import { IMPORT_COLUMNS } from '@genchi/domain/eventImport';
import { foldText } from '@genchi/domain/fold';

/** Titles and notes may come above the header. */
export const HEADER_SEARCH_ROWS = 30;
const FEWEST_KNOWN_NAMES = 3;
const LONGEST_NAME = 60;
const REMARK = /[(（].*[)）]/;

const COLUMN_BY_NAME = new Map(
  Object.entries(IMPORT_COLUMNS).flatMap(([column, { ja, others }]) =>
    [column, ja, ...others].map(name => [foldText(name), column]),
  ),
);

const columnNamed = cell =>
  typeof cell === 'string' && cell.length <= LONGEST_NAME
    ? COLUMN_BY_NAME.get(foldText(cell.replace(REMARK, '')))
    : undefined;

export const isHeader = cells =>
  new Set(cells.filter(Boolean).map(columnNamed).filter(Boolean)).size >=
  FEWEST_KNOWN_NAMES;

/** Where each column is, which headers mean nothing to us, and what is wrong with the row. */
export const readHeader = cells => {
  const columns = cells.map(columnNamed);
  const positions = {};
  const faults = [];
  for (const [column, { optional }] of Object.entries(IMPORT_COLUMNS)) {
    const position = columns.indexOf(column);
    positions[column] = position;
    if (position === -1 && !optional) {
      faults.push({ column, code: 'missing_column' });
    } else if (position !== columns.lastIndexOf(column)) {
      faults.push({ column, code: 'repeated_column' });
    }
  }
  return {
    positions,
    faults,
    names: cells,
    ignored: cells.filter((cell, at) => cell && !columns[at]).map(String),
  };
};
