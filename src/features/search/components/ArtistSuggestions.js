import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, ListRow } from '../../../components/common';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useArtistSuggestions } from '../hooks/useArtistSuggestions';

// Few enough that the first result still shows above the keyboard.
const MAX_SHOWN = 3;

export const ArtistSuggestions = ({ q, onChoose }) => {
  const { t } = useTranslation('search');
  const names = useArtistSuggestions(q, [q]).slice(0, MAX_SHOWN);
  return (
    names.length > 0 && (
      <View role="group" aria-label={t('suggestions')} style={styles.group}>
        {names.map(name => (
          <ListRow
            key={name}
            icon="mic"
            title={name}
            aria-label={name}
            right={<Icon name="search" size={16} color="secondary" />}
            onPress={() => onChoose(name)}
            style={styles.row}
          />
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  group: { marginBottom: 12 },
  row: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.s,
    paddingVertical: SPACING.xs,
  },
});
