import { TEXT_LIMITS } from '@genchi/domain/limits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { IoSearch } from 'react-icons/io5';

const TYPING_PAUSE_MS = 250;

/** Calls `onSearch` when typing pauses. */
export const SearchBox = ({ label, value = '', onSearch }) => {
  const input = useRef(null);
  const [typed, setTyped] = useState(value);
  const search = useEffectEvent(() => typed !== value && onSearch(typed));

  useEffect(() => {
    const timer = setTimeout(() => search(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  useEffect(() => {
    if (document.activeElement !== input.current) {
      setTyped(value);
    }
  }, [value]);

  return (
    <label className="search-box">
      <IoSearch aria-hidden />
      <input
        ref={input}
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={TEXT_LIMITS.searchQuery.max}
        value={typed}
        onChange={event => setTyped(event.target.value)}
      />
    </label>
  );
};
