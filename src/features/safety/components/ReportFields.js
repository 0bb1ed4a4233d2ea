import { senderName } from '@genchi/domain/chat';
import { TEXT_LIMITS } from '@genchi/domain/limits';
import { REPORT_REASONS } from '@genchi/domain/safety';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  ChoiceRow,
  FieldError,
  Input,
  ListRow,
} from '../../../components/common';
import { RADIUS } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';

export const ReportFields = ({ control, target }) => {
  const { t, i18n } = useTranslation('safety');
  const styles = useStyles();
  const reason = useController({ control, name: 'reason' });
  const alsoBlock = useController({ control, name: 'alsoBlock' }).field;
  return (
    <>
      <ListRow
        left={<Avatar person={target} size={40} />}
        title={senderName(target.nickname, i18n.language)}
        subtitle={t('report.anonymous')}
        style={styles.target}
      />
      <View role="radiogroup" aria-label={t('report.reason')}>
        {REPORT_REASONS.map(each => (
          <ChoiceRow
            key={each}
            label={t(`report.reasons.${each}`)}
            checked={each === reason.field.value}
            onPress={() => reason.field.onChange(each)}
          />
        ))}
        <FieldError error={reason.fieldState.error} />
      </View>
      <Input
        control={control}
        name="details"
        label={t('report.details')}
        limit={TEXT_LIMITS.reportDetails}
      />
      <ChoiceRow
        role="checkbox"
        label={t('report.alsoBlock')}
        checked={alsoBlock.value}
        onPress={() => alsoBlock.onChange(!alsoBlock.value)}
      />
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  target: {
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));
