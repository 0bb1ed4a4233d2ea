import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import { RADIUS } from '../../constants/theme';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { FieldFrame } from './FieldFrame';

const renderPlain = props => <TextInput {...props} />;

// The sheet's own input lifts it above a phone's keyboard, and works only there.
const renderInSheet = Platform.select({
  native: props => <BottomSheetTextInput {...props} />,
  default: renderPlain,
});

/** The look of Input, for text that is not a form's value. */
export const TextBox = ({
  label,
  error,
  hint,
  counter,
  style,
  onFocus,
  onBlur,
  ...props
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame {...{ label, error, hint, counter, focused, style }}>
      <PaperInput
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        placeholderTextColor={colors.secondary}
        render={isInSheet ? renderInSheet : renderPlain}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        outlineStyle={styles.outline}
        // iOS lifts a multiline field above the keyboard only if it grows instead of scrolling.
        scrollEnabled={!props.multiline}
        contentStyle={props.multiline && styles.multiline}
        {...props}
      />
    </FieldFrame>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  input: { backgroundColor: colors.clear },
  outline: { borderRadius: RADIUS.control },
  multiline: { minHeight: 112, paddingTop: 16, paddingBottom: 16 },
}));
