import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '../../../components/common';

/** A short list of consequences. `icons` maps each one's string key to its icon. */
export const Points = ({ icons }) => {
  const { t } = useTranslation('safety');
  return (
    <View role="list" style={styles.list}>
      {Object.entries(icons).map(([key, icon]) => (
        <View key={key} role="listitem" style={styles.point}>
          <IconTile name={icon} />
          <Text variant="small" style={styles.text}>
            {t(key)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 12 },
  point: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
