import { cleanText } from '@genchi/domain/text';
import { useEffect, useRef, useState } from 'react';

const TYPING_PAUSE_MS = 200;
// On the way to "よるしか", a romaji keyboard shows "よるしk".
const UNFINISHED_KANA = /([ぁ-ゖー])[a-zａ-ｚ]{1,2}$/;

/**
 * A field's `text`, which is never rewritten since that would break Japanese input,
 * and the query `q` that follows it when typing pauses. `commit` sets both at once.
 */
export const useTypedQuery = (initialText = '') => {
  const [text, setText] = useState(initialText);
  const [q, setQ] = useState(initialText);
  const pause = useRef(null);

  useEffect(() => () => clearTimeout(pause.current), []);

  const type = typed => {
    setText(typed);
    clearTimeout(pause.current);
    pause.current = setTimeout(
      () => setQ(cleanText(typed.replace(UNFINISHED_KANA, '$1'))),
      TYPING_PAUSE_MS,
    );
  };

  const commit = chosen => {
    setText(chosen);
    clearTimeout(pause.current);
    setQ(cleanText(chosen));
  };

  return { text, q, type, commit };
};
