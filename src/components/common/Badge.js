import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { Text } from './Text';

const MAX_SHOWN = 99;

/** An unread count. Draws nothing for zero. */
export const Badge = ({ count, style }) => {
  const styles = useStyles();
  return count > 0 ? (
    <View style={[styles.badge, style]}>
      <Text
        variant="captionBold"
        color="onAccent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  ) : null;
};

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: 12,
    backgroundColor: colors.accentFill,
  },
}));
