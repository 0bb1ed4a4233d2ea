import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { sentencePerLine } from '../../utils/lines';
import { Illustration } from '../art/Illustration';
import { Button } from './Button';
import { Text } from './Text';

/** A picture, what happened and what to do next. `action` holds a Button's props. */
export const EmptyState = ({
  illustration = 'empty',
  title,
  message,
  action,
  style,
  children,
}) => (
  <View style={[styles.state, style]}>
    <Illustration name={illustration} size={160} />
    {title && (
      <Text variant="heading" center>
        {title}
      </Text>
    )}
    {message && (
      <Text variant="small" color="secondary" center>
        {sentencePerLine(message)}
      </Text>
    )}
    {action && <Button variant="secondary" style={styles.action} {...action} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.xl,
  },
  action: { marginTop: SPACING.m, paddingHorizontal: SPACING.l },
});
