import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

/** A ListRow that is itself the switch, since the drawn one is too small for a thumb. */
export const SwitchRow = ({ checked, onChange, ...props }) => (
  <ListRow
    role="switch"
    aria-label={props.title}
    aria-checked={checked}
    accessibilityHint={props.subtitle}
    onPress={() => onChange(!checked)}
    right={
      <View aria-hidden inert style={styles.drawing}>
        <Switch value={checked} />
      </View>
    }
    {...props}
  />
);

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
