import { CATEGORIES, categoryName } from '@genchi/domain/events';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, PickerField, Sheet } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useAreaOptions } from '../../../hooks/useAreaOptions';
import { useWording } from '../../../hooks/useWording';
import { DayRangeField } from './DayRangeField';

const FilterForm = ({ filters: { from, to, ...filters }, onApply }) => {
  const { t } = useTranslation('search');
  const { language } = useWording();
  const areaOptions = useAreaOptions();
  const { control, handleSubmit } = useForm({
    defaultValues: { ...filters, days: { from, to } },
  });

  const apply = ({ area, category, days, openSeats }) =>
    onApply({
      area: area || undefined,
      category: category || undefined,
      openSeats,
      ...days,
    });

  return (
    <>
      <View style={styles.row}>
        <PickerField
          control={control}
          name="area"
          label={t('area')}
          placeholder={t('anyArea')}
          options={areaOptions}
          style={styles.wide}
        />
        <PickerField
          control={control}
          name="category"
          label={t('category')}
          placeholder={t('anyCategory')}
          options={CATEGORIES.map(value => ({
            value,
            label: categoryName(value, language),
          }))}
          style={styles.wide}
        />
      </View>
      <DayRangeField control={control} name="days" />
      <View style={styles.row}>
        <Button
          variant="text"
          title={t('resetFilters')}
          onPress={() => onApply({})}
        />
        <Button
          title={t('applyFilters')}
          onPress={handleSubmit(apply)}
          style={styles.wide}
        />
      </View>
    </>
  );
};

export const FilterSheet = ({ visible, filters, onChange, onClose }) => {
  const { t } = useTranslation('search');
  const apply = chosen => {
    onChange(chosen);
    onClose();
  };
  return (
    <Sheet visible={visible} title={t('filters')} onClose={onClose}>
      <FilterForm filters={filters} onApply={apply} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
  wide: { flexGrow: 1, flexBasis: 168 },
});
