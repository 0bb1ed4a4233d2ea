import { useWording } from '../../hooks/useWording';
import { sentencePerLine } from '../../utils/lines';
import { Text } from './Text';

/** Words a react-hook-form error, whose message is the domain's `{ code, values }`. */
export const FieldError = ({ error, ...props }) => {
  const { errorText } = useWording();
  // A list field has an error for each entry at fault.
  const message = [error].flat().find(Boolean)?.message;
  if (!message) {
    return null;
  }
  const words = errorText(message.code ? message : { code: 'invalid_request' });
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="small"
      color="error"
      {...props}
    >
      {props.center ? sentencePerLine(words) : words}
    </Text>
  );
};
