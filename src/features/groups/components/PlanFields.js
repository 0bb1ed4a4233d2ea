import { PARTS } from '@genchi/domain/groups';
import { meetTimeProblem } from '@genchi/domain/groupTimes';
import { GROUP_SIZE, TEXT_LIMITS } from '@genchi/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Input, PickerField, Text } from '../../../components/common';
import { RADIUS, SPACING } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';
import { useWording } from '../../../hooks/useWording';
import { findSimilarGroup, meetTimes, suggestMeetTime } from '../planning';
import { ChoiceChips } from './ChoiceChips';
import { GroupCard } from './GroupCard';

const SIZES = Array.from(
  { length: GROUP_SIZE.max - GROUP_SIZE.min + 1 },
  (_, at) => GROUP_SIZE.min + at,
);

const SimilarGroup = ({ group }) => {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.similar}>
      <View style={styles.advice}>
        <Text variant="smallBold" color="violet">
          {t('start.similar')}
        </Text>
        <Text variant="caption" color="violet">
          {t('start.similarHint')}
        </Text>
      </View>
      <GroupCard
        group={group}
        onPress={() =>
          navigation.navigate('GroupDetail', { groupId: group.id })
        }
      />
    </View>
  );
};

export const PlanFields = ({ form: { control, setValue }, event, now }) => {
  const { t } = useTranslation('groups');
  const { dateText } = useWording();
  const [part, meetAt, capacity] = useWatch({
    control,
    name: ['part', 'meetAt', 'capacity'],
  });
  const times = meetTimes(part, event, now);
  const similar = findSimilarGroup(event.groups, { part, meetAt });

  const choosePart = chosen => {
    setValue('part', chosen);
    if (meetTimeProblem({ part: chosen, meetAt }, event, now)) {
      setValue('meetAt', suggestMeetTime(chosen, event, now), {
        shouldValidate: true,
      });
    }
  };

  return (
    <>
      <ChoiceChips
        label={t('start.part')}
        hint={t(`partHint.${part}`)}
        choices={PARTS}
        labelOf={choice => t(`part.${choice}`)}
        value={part}
        onChange={choosePart}
      />
      {times.length > 0 ? (
        <PickerField
          control={control}
          name="meetAt"
          label={t('start.meetAt')}
          placeholder={times.includes(meetAt) ? undefined : t('common:choose')}
          hint={t('start.showTimes', {
            from: dateText(event.startsAt, 'time'),
            until: dateText(event.endsAt, 'time'),
          })}
          options={times.map(value => ({
            value,
            label: dateText(value, 'dateTime'),
          }))}
        />
      ) : (
        <Banner text={t('start.noTimes')} />
      )}
      {similar && <SimilarGroup group={similar} />}
      <Input
        control={control}
        name="meetSpot"
        label={t('start.meetSpot')}
        placeholder={t('start.spotExample')}
        hint={t('start.spotHint')}
        limit={TEXT_LIMITS.meetSpot}
      />
      <ChoiceChips
        label={t('start.capacity')}
        choices={SIZES}
        labelOf={size => t('start.people', { size })}
        value={capacity}
        onChange={size => setValue('capacity', size)}
      />
      <Input
        control={control}
        name="note"
        label={t('start.note')}
        placeholder={t('start.noteExample')}
        hint={t('start.noteHint')}
        limit={TEXT_LIMITS.groupNote}
      />
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  similar: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.lilac,
  },
  advice: { padding: 12 },
}));
