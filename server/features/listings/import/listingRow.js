import { Refusal } from '@genchi/domain/errors';
import { IMPORT_COLUMNS } from '@genchi/domain/eventImport';
import { CATEGORIES, categoryName, eventInput } from '@genchi/domain/events';
import { foldText } from '@genchi/domain/fold';
import { areaName, AREAS } from '@genchi/domain/prefectures';
import { ValidationError } from 'yup';
import { readDayCell, readInstantCell } from './dateCells.js';

const LONGEST_CELL = 8000;
const QUOTED_LENGTH = 80;

const OTHER_CATEGORY_NAMES = {
  concert: ['コンサート', 'ライヴ', 'live', 'concerts'],
  festival: ['フェスティバル', '音楽フェス', 'fes', 'festivals'],
  fan_activity: ['ファン活動', 'ファンイベント', 'fan activities'],
  entertainment: ['エンターテインメント', 'エンターテイメント'],
};

// Only the first kind found in a cell divides it, so "Wake Up, Girls!; AC/DC" is two names.
const LIST_SEPARATORS = [/[\r\n]/, /[|｜]/, /[;；]/, /／|\s\/\s/, /[、､,，]/];

const COLUMN_BY_FIELD = Object.fromEntries(
  Object.entries(IMPORT_COLUMNS).map(([column, { field }]) => [field, column]),
);

const choiceReader = (choices, namesOf, unknownCode) => {
  const byName = new Map(
    choices.flatMap(choice =>
      [choice, ...namesOf(choice)].map(name => [foldText(name), choice]),
    ),
  );
  return text => {
    const choice = byName.get(foldText(text));
    if (!choice) {
      throw new Refusal(unknownCode);
    }
    return choice;
  };
};

const readCategory = choiceReader(
  CATEGORIES,
  category => [categoryName(category, 'ja'), ...OTHER_CATEGORY_NAMES[category]],
  'unknown_category',
);

const readArea = choiceReader(
  AREAS,
  area => [
    areaName(area, 'ja'),
    areaName(area, 'ja').replace(/[都府県]$/, ''),
    ...['to', 'fu', 'ken', 'prefecture'].map(suffix => area + suffix),
  ],
  'unknown_area',
);

const readList = text =>
  text.split(LIST_SEPARATORS.find(separator => separator.test(text)));

// Reads cells by column. Each column keeps its first fault, which is the one that names the cause.
const cellReader = (cells, positions) => {
  const faults = new Map();
  const textOf = column => String(cells[positions[column]] ?? '').trim();

  const blame = (column, { code, values }) => {
    if (!faults.has(column)) {
      const value = textOf(column).slice(0, QUOTED_LENGTH).toWellFormed();
      faults.set(column, { column, code, values, value });
    }
  };

  const read = (column, parse) => {
    const text = textOf(column);
    try {
      if (text.length > LONGEST_CELL) {
        throw new Refusal('too_long', { values: { max: LONGEST_CELL } });
      }
      return text ? parse(text) : undefined;
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return blame(column, error);
    }
  };

  const readText = (column, parse = String) =>
    typeof cells[positions[column]] === 'object'
      ? blame(column, { code: 'date_in_text_column' })
      : read(column, parse);

  return { read, readText, blame, faults };
};

const readFields = ({ read, readText }) => {
  const dateColumn = read('date', readDayCell);
  const day = read('starts_at', readDayCell) ?? dateColumn;
  return {
    title: readText('title'),
    artistNames: readText('artists', readList),
    category: read('category', readCategory),
    venueName: readText('venue'),
    area: read('area', readArea),
    startsAt: read('starts_at', text => readInstantCell(text, day)),
    endsAt: read('ends_at', text => readInstantCell(text, day)),
    keywords: readText('keywords', readList),
  };
};

/** One row's `listing` if it is sound, and its `faults` by column. */
export const readListingRow = (cells, { positions, width }) => {
  if (cells.slice(width).some(cell => cell.trim())) {
    return { faults: [{ column: null, code: 'extra_cells' }] };
  }
  const reader = cellReader(cells, positions);
  let listing;
  try {
    listing = eventInput.validateSync(readFields(reader), {
      abortEarly: false,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    for (const { path, message } of error.inner) {
      reader.blame(COLUMN_BY_FIELD[path.split('[')[0]], message);
    }
  }
  const faults = [...reader.faults.values()];
  return { listing: faults.length === 0 ? listing : undefined, faults };
};
