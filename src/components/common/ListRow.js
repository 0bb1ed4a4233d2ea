import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Starts with an `icon` tile or `left`, and ends with `right` or, if it can be tapped, a chevron. */
export const ListRow = ({
  title,
  subtitle,
  value,
  icon,
  left,
  right,
  danger,
  style,
  ...props
}) => {
  const Frame = props.onPress ? Tappable : View;
  const chevron = props.onPress && (
    <Icon name="chevron-forward" size={18} color="inputBorder" />
  );
  return (
    <Frame style={[styles.row, style]} {...props}>
      {icon ? <IconTile name={icon} /> : left}
      <View style={styles.words}>
        <Text color={danger ? 'error' : 'text'}>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="small" color="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {right === undefined ? chevron : right}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.m,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
