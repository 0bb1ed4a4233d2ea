import { Refusal } from '@genchi/domain/errors';
import { DAY, MINUTE } from '@genchi/domain/time';
import { formatClock } from '@genchi/domain/typedDates';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

const MAX_UNPACKED_BYTES = 30 * 1024 * 1024;
const MAX_GRID_CELLS = 2_000_000;
// Deflate expands about a thousandfold at most, so one slice never unpacks to more than a few megabytes.
const SLICE_BYTES = 4096;
const FILLED_CELL = /<(?:\w+:)?c\b[^<>]* r="([A-Z]+)(\d+)"[^<>/]*>/g;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\b[^<>]* t=)"e"/g;
// A time without a date counts from day zero of the workbook's calendar, Windows or old Mac.
const DAY_ZEROS = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];

/** A date or time cell, which reads as a person would type it. */
export class DateCell {
  constructor(date) {
    // Cells hold fractions of a day, so 18:10 can arrive as 18:09:59.999.
    this.wallClock = Math.round(date / MINUTE) * MINUTE;
    this.isMidnight = this.wallClock % DAY === 0;
  }

  /** From the number of days that a date shows as once its cell has lost its format. */
  static fromSerial(days) {
    return new DateCell(DAY_ZEROS[0] + days * DAY);
  }

  toString() {
    const written = new Date(this.wallClock).toJSON() ?? '';
    const clock = DAY_ZEROS.map(zero => this.wallClock - zero).find(
      sinceZero => sinceZero >= 0 && sinceZero < 2 * DAY,
    );
    return clock === undefined
      ? written.slice(0, 16).replace('T', ' ')
      : formatClock(clock);
  }
}

/** The archive's parts as `[name, content]`, with a character for each byte. */
const unpackWithinLimit = bytes => {
  const parts = [];
  let size = 0;
  const archive = new Unzip(entry => {
    const chunks = [];
    parts.push([entry.name, chunks]);
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      size += chunk.length;
      if (Math.max(size, entry.originalSize ?? 0) > MAX_UNPACKED_BYTES) {
        throw new Refusal('workbook_too_large');
      }
      chunks.push(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    const end = at + SLICE_BYTES;
    archive.push(bytes.subarray(at, end), end >= bytes.length);
  }
  return parts.map(([name, chunks]) => [
    name,
    Buffer.concat(chunks).toString('latin1'),
  ]);
};

const columnNumber = letters =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

// The reader has no limits of its own: it unpacks everything and fills a grid out to the farthest cell.
const refuseIfHuge = parts => {
  const xml = parts.map(([, content]) => content).join('');
  let width = 0;
  let height = 0;
  for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
    width = Math.max(width, columnNumber(letters));
    height = Math.max(height, row);
  }
  if (width * height > MAX_GRID_CELLS) {
    throw new Refusal('workbook_too_large');
  }
};

// The reader gives #REF! and its like as empty cells, which would drop a row's artists unnoticed.
const packWithErrorsAsText = parts =>
  zipSync(
    Object.fromEntries(
      parts.map(([name, content]) => [
        name,
        Buffer.from(content.replace(ERROR_CELL_TYPE, '$1"str"'), 'latin1'),
      ]),
    ),
    { level: 0 },
  );

const toCell = value =>
  value instanceof Date ? new DateCell(value) : String(value ?? '');

/** Every sheet of an .xlsx file. A formula gives the value that was saved with it. */
export const readWorkbook = async bytes => {
  try {
    const parts = unpackWithinLimit(bytes);
    refuseIfHuge(parts);
    const sheets = await readExcelFile(
      Buffer.from(packWithErrorsAsText(parts)),
    );
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(values => values.map(toCell)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_workbook');
  }
};
