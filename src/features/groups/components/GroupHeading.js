import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useWording } from '../../../hooks/useWording';
import { StatusChip } from './StatusChip';

/** A group's part and status, over its meeting time. */
export const GroupHeading = ({ group, variant = 'heading' }) => {
  const { t } = useTranslation('groups');
  const { dateText } = useWording();
  return (
    <View>
      <View style={styles.top}>
        <Text variant="smallBold" color="secondary" style={styles.part}>
          {t(`part.${group.part}`)}
        </Text>
        <StatusChip status={group.status} />
      </View>
      <Text variant={variant}>
        {t('meetsAt', { time: dateText(group.meetAt, 'dateTime') })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  part: { flex: 1 },
});
