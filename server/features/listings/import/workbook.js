import { Refusal } from '@genchi/domain/errors';
import { DAY, MINUTE } from '@genchi/domain/time';
import { formatClock } from '@genchi/domain/typedDates';
import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';

const MAX_UNPACKED_BYTES = 30 * 1024 * 1024;
const MAX_GRID_CELLS = 2_000_000;
// Deflate expands about a thousandfold at most, so one slice never unpacks to more than a few megabytes.
const SLICE_BYTES = 4096;
const FILLED_CELL = /<(?:\w+:)?c\b[^<>]* r="([A-Z]+)(\d+)"[^<>/]*>/g;
// A time without a date counts from day zero of the workbook's calendar, Windows or old Mac.
const DAY_ZEROS = [Date.UTC(1899, 11, 30), Date.UTC(1904, 0, 1)];

/** A date or time cell, which reads as a person would type it. */
export class DateCell {
  constructor(date) {
    // Cells hold fractions of a day, so 18:10 can arrive as 18:09:59.999.
    this.wallClock = Math.round(date / MINUTE) * MINUTE;
    this.isMidnight = this.wallClock % DAY === 0;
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

const unpackWithinLimit = bytes => {
  const chunks = [];
  let size = 0;
  const archive = new Unzip(entry => {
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
  return Buffer.concat(chunks).toString('latin1');
};

const columnNumber = letters =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

// The reader has no limits of its own: it unpacks everything and fills a grid out to the farthest cell.
const refuseIfHuge = bytes => {
  let width = 0;
  let height = 0;
  for (const [, letters, row] of unpackWithinLimit(bytes).matchAll(
    FILLED_CELL,
  )) {
    width = Math.max(width, columnNumber(letters));
    height = Math.max(height, row);
  }
  if (width * height > MAX_GRID_CELLS) {
    throw new Refusal('workbook_too_large');
  }
};

const toCell = value =>
  value instanceof Date ? new DateCell(value) : String(value ?? '');

/** Every sheet of an .xlsx file. A formula gives the value that was saved with it. */
export const readWorkbook = async bytes => {
  try {
    refuseIfHuge(bytes);
    const sheets = await readExcelFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(values => values.map(toCell)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_workbook');
  }
};
