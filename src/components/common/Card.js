import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { GroundContext } from './GroundContext';
import { Tappable } from './Tappable';

export const Card = ({ style, children, ...props }) => {
  const styles = useStyles();
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame style={[styles.card, style]} {...props}>
      <GroundContext value="surface">{children}</GroundContext>
    </Frame>
  );
};

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    padding: SPACING.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
}));
