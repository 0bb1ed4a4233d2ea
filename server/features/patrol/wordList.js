import { parseInput } from '@genchi/domain/fields';
import { foldText } from '@genchi/domain/fold';
import { refusedWordInput } from '@genchi/domain/safety';
import { recordAudit } from '../../platform/audit.js';
import { inTransaction } from '../../platform/database.js';
import { readCursor, toPage } from '../../platform/paging.js';

const WORDS_PAGE_SIZE = 200;

const recordChange = (tx, operatorId, action, { id, word }) =>
  recordAudit(tx, {
    operatorId,
    action,
    subjectType: 'word',
    subjectId: id,
    details: { word },
  });

export const listRefusedWords = async ({ db }, cursor) => {
  const [before] = readCursor(cursor, ['bigint']);
  const rows = await db.all(
    `SELECT id, word FROM refused_words WHERE id < $1 ORDER BY id DESC LIMIT ${WORDS_PAGE_SIZE + 1}`,
    [before ?? Number.MAX_SAFE_INTEGER],
  );
  return toPage(rows, ({ id }) => [id], WORDS_PAGE_SIZE);
};

/** A word that is already listed in another spelling keeps its entry. */
export const addRefusedWord = (services, operatorId, input) =>
  inTransaction(services, async tx => {
    const { word } = parseInput(refusedWordInput, input);
    const entry = await tx.db.one(
      `INSERT INTO refused_words (folded, word) VALUES ($1, $2)
       ON CONFLICT (folded) DO UPDATE SET word = refused_words.word RETURNING id, word`,
      [foldText(word), word],
    );
    await recordChange(tx, operatorId, 'add_refused_word', entry);
    return entry;
  });

export const removeRefusedWord = (services, operatorId, wordId) =>
  inTransaction(services, async tx => {
    const entry = await tx.db.one(
      'DELETE FROM refused_words WHERE id = $1 RETURNING id, word',
      [wordId],
    );
    if (entry) {
      await recordChange(tx, operatorId, 'remove_refused_word', entry);
    }
  });
