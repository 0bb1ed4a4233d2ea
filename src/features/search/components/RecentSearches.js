import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, ChipCloud } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { forgetSearches, useSearchStore } from '../store/useSearchStore';
import { SectionTitle } from './SectionTitle';

export const RecentSearches = ({ onChoose }) => {
  const { t } = useTranslation('search');
  const recent = useSearchStore(state => state.recent);
  return (
    recent.length > 0 && (
      <View style={styles.section}>
        <SectionTitle
          icon="time"
          title={t('recent')}
          right={
            <Button
              compact
              variant="text"
              title={t('clearRecent')}
              onPress={forgetSearches}
            />
          }
        />
        <ChipCloud>
          {recent.map(q => (
            <Chip key={q} label={q} onPress={() => onChoose(q)} />
          ))}
        </ChipCloud>
      </View>
    )
  );
};

const styles = StyleSheet.create({ section: { marginBottom: SPACING.m } });
