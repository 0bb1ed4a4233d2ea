import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';

export const IconTile = ({ name, size = 36 }) => {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={name} size={Math.round(size * 0.54)} color="accent" />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.blush,
  },
}));
