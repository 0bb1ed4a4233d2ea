import { useState } from 'react';
import { isComposing } from '../../utils/keyboard.js';
import { Field } from './Fields.jsx';
import { Tag } from './Tag.jsx';

const BETWEEN_PASTED_CELLS = /[\t\r\n]+/;

const TagsControl = ({ value: tags, onChange, onBlur, ...control }) => {
  const [typed, setTyped] = useState('');

  const add = texts => {
    const added = texts.map(text => text.trim()).filter(Boolean);
    if (added.length > 0) {
      onChange([...new Set([...tags, ...added])]);
    }
    setTyped('');
  };

  const handleKey = event => {
    if (isComposing(event)) {
      return;
    }
    if (event.key === 'Enter') {
      event.preventDefault();
      add([typed]);
    } else if (event.key === 'Backspace' && !typed && !event.repeat) {
      onChange(tags.slice(0, -1));
    }
  };

  const handlePaste = event => {
    const pasted = event.clipboardData.getData('text');
    if (BETWEEN_PASTED_CELLS.test(pasted)) {
      event.preventDefault();
      add((typed + pasted).split(BETWEEN_PASTED_CELLS));
    }
  };

  return (
    <div className="control tags">
      {tags.map(tag => (
        <Tag
          key={tag}
          text={tag}
          onRemove={() => onChange(tags.filter(other => other !== tag))}
        />
      ))}
      <input
        {...control}
        autoComplete="off"
        value={typed}
        onChange={event => setTyped(event.target.value)}
        onKeyDown={handleKey}
        onPaste={handlePaste}
        onBlur={() => {
          add([typed]);
          onBlur();
        }}
      />
    </div>
  );
};

/** A list of short texts. Enter, or leaving the field, adds what was typed. */
export const TagsField = field => (
  <Field {...field}>{control => <TagsControl {...control} />}</Field>
);
