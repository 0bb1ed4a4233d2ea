import { Refusal } from '@genchi/domain/errors';
import { IMPORT_COLUMNS } from '@genchi/domain/eventImport';
import { CATEGORIES, categoryName, eventInput } from '@genchi/domain/events';
import { foldText } from '@genchi/domain/fold';
import { areaName, AREAS } from '@genchi/domain/prefectures';
import { HOUR } from '@genchi/domain/time';
import { ValidationError } from 'yup';
import { findDayOrder, readDayCell, readInstantCell } from './dateCells.js';
import { DateCell } from './workbook.js';

const LONGEST_CELL = 8000;
const QUOTED_LENGTH = 80;
const LONGEST_SHOW_FROM_MIDNIGHT = 8 * HOUR;
const FORMULA_ERROR =
  /^#(?:N\/A|NAME\?|(?:REF|VALUE|DIV\/0|NUM|NULL|SPILL|スピル|CALC|ERROR)!)$/;
const DATE_COLUMNS = ['date', 'starts_at', 'ends_at'];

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

const quote = text => text.slice(0, QUOTED_LENGTH).toWellFormed();

// Reads cells by column. Each column keeps its first fault, which is the one that names the cause.
const cellReader = (cells, { positions, names }) => {
  const faults = new Map();
  const textOf = column => String(cells[positions[column]] ?? '').trim();

  const blame = (column, { code, values }) => {
    if (!faults.has(column)) {
      const value = quote(textOf(column));
      faults.set(column, {
        column,
        header: names[positions[column]],
        code: value ? code : 'required',
        values,
        value,
      });
    }
  };

  const read = (column, parse) => {
    const text = textOf(column);
    try {
      if (text.length > LONGEST_CELL) {
        throw new Refusal('too_long', { values: { max: LONGEST_CELL } });
      }
      if (FORMULA_ERROR.test(text)) {
        throw new Refusal('formula_error');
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
    cells[positions[column]] instanceof DateCell
      ? blame(column, { code: 'date_in_text_column' })
      : read(column, parse);

  return { read, readText, blame, faults };
};

const readFields = ({ read, readText }, dayOrder) => {
  const readDay = text => readDayCell(text, dayOrder);
  const dateColumn = read('date', readDay);
  const day = read('starts_at', readDay) ?? dateColumn;
  const readInstant = text => readInstantCell(text, day, dayOrder);
  return {
    title: readText('title'),
    artistNames: readText('artists', readList),
    category: read('category', readCategory),
    venueName: readText('venue'),
    area: read('area', readArea),
    startsAt: read('starts_at', readInstant),
    endsAt: read('ends_at', readInstant),
    keywords: readText('keywords', readList),
  };
};

const validate = (reader, dayOrder) => {
  try {
    return eventInput.validateSync(readFields(reader, dayOrder), {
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
    return null;
  }
};

// A date cell without a time reads as midnight. Only the running time tells it from a midnight show.
const lacksStartTime = (startCell, { startsAt, endsAt }) =>
  startCell instanceof DateCell &&
  startCell.isMidnight &&
  endsAt - startsAt > LONGEST_SHOW_FROM_MIDNIGHT;

export const dayOrderOf = rows =>
  findDayOrder(
    rows.flatMap(({ cells, header }) =>
      DATE_COLUMNS.map(column => String(cells[header.positions[column]] ?? '')),
    ),
  );

/** One row's `listing` if it is sound, and otherwise its `faults` from left to right. */
export const readListingRow = ({ cells, header }, dayOrder) => {
  const { positions, names } = header;
  if (cells.slice(names.length).some(cell => cell.trim())) {
    return { faults: [{ column: null, code: 'extra_cells' }] };
  }
  const filled = cells.filter(cell => String(cell).trim());
  if (filled.length === 1) {
    return {
      faults: [
        { column: null, code: 'lone_cell', value: quote(String(filled[0])) },
      ],
    };
  }
  const reader = cellReader(cells, header);
  const listing = validate(reader, dayOrder);
  if (listing && lacksStartTime(cells[positions.starts_at], listing)) {
    reader.blame('starts_at', { code: 'missing_time' });
  }
  // A time takes its day from the column before it, so that column's fault is the one to correct.
  const firstFaultyDate = DATE_COLUMNS.find(column =>
    reader.faults.has(column),
  );
  const faults = [...reader.faults.values()]
    .filter(
      ({ column, code }) =>
        code !== 'missing_day' || column === firstFaultyDate,
    )
    .sort((a, b) => positions[a.column] - positions[b.column]);
  return faults.length === 0 ? { listing, faults } : { faults };
};
