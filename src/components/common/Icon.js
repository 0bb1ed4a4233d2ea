import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useTheme } from '../../hooks/useTheme';

/** Decoration only: whatever holds it carries the label. */
export const Icon = ({ name, size = 20, color = 'text', style }) => {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};

export const renderPaperIcon = ({ name, size, color }) => (
  <Ionicons aria-hidden name={name} size={size} color={color} />
);
