import { cleanText, countCharacters } from '@genchi/domain/text';
import { useController } from 'react-hook-form';
import { Text } from './Text';
import { TextBox } from './TextBox';

const Counter = ({ text, limit }) => {
  const length = countCharacters(cleanText(text, limit));
  return (
    <Text variant="caption" color={length > limit.max ? 'error' : 'secondary'}>
      {`${length}/${limit.max}`}
    </Text>
  );
};

/** A form's text field. `limit`, one of TEXT_LIMITS, adds a counter; typing past it is never cut off. */
export const Input = ({ control, name, limit, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  const text = field.value ?? '';
  return (
    <TextBox
      ref={field.ref}
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error}
      multiline={limit?.multiline}
      counter={limit && <Counter text={text} limit={limit} />}
      {...props}
    />
  );
};
