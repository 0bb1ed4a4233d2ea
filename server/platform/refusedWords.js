import { Refusal } from '@genchi/domain/errors';
import { foldText } from '@genchi/domain/fold';

/** Takes public text as `{ field: text or texts }`, and refuses the first field with a listed word. */
export const refuseListedWords = async ({ db }, fields) => {
  const texts = Object.entries(fields).flatMap(([field, value]) =>
    [value ?? []].flat().map(text => ({ field, folded: foldText(text) })),
  );
  const hit = await db.one(
    `SELECT typed.field FROM json_to_recordset($1) AS typed (field text, folded text)
     JOIN refused_words ON strpos(typed.folded, refused_words.folded) > 0 LIMIT 1`,
    [JSON.stringify(texts)],
  );
  if (hit) {
    throw new Refusal('refused_word', { field: hit.field });
  }
};
