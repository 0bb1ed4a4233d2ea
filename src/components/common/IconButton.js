import { makeStyles } from '../../hooks/useTheme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** The square header button. `plain` drops its outline. */
export const IconButton = ({
  icon,
  label,
  badge,
  plain,
  color = 'accent',
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, !plain && styles.outlined, style]}
      {...props}
    >
      <Icon
        name={icon}
        size={22}
        color={props.disabled ? 'inputBorder' : color}
      />
      <Badge count={badge} style={styles.badge} />
    </Tappable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  outlined: {
    width: 48,
    height: 48,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: { position: 'absolute', top: -5, right: -5 },
}));
