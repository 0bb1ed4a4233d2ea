import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { IconButton, Text } from '../../../components/common';
import { GUTTER, SPACING } from '../../../constants/theme';
import { useBackButton } from '../../../hooks/useBackButton';
import { useTheme } from '../../../hooks/useTheme';
import { signOut } from '../../../services/auth';
import { askToConfirm } from '../../../store/useDialogStore';
import { STEP_COUNT } from '../hooks/useSignUpForm';
import { discardDraft, goToStep } from '../store/useSignUpStore';

export const StepHeader = ({ step }) => {
  const { t } = useTranslation('signUp');
  const { colors } = useTheme();

  const quit = async () => {
    const agreed = await askToConfirm({
      title: t('quit.title'),
      message: t('quit.message'),
      confirmLabel: t('quit.confirm'),
      cancelLabel: t('quit.cancel'),
      danger: true,
    });
    if (agreed) {
      await signOut();
      discardDraft();
    }
  };

  const goBack = () => (step > 1 ? goToStep(step - 1) : quit());
  useBackButton(useIsFocused() && step > 1, goBack);

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common:back')}
        onPress={goBack}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t('progress')}
        aria-valuemin={0}
        aria-valuemax={STEP_COUNT}
        aria-valuenow={step}
        style={styles.progress}
      >
        <View aria-hidden style={styles.track}>
          <ProgressBar
            progress={step / STEP_COUNT}
            color={colors.decoration}
            style={styles.bar}
          />
        </View>
        <Text variant="bodyBold" color="accent">{`${step}/${STEP_COUNT}`}</Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingLeft: GUTTER.list,
    paddingRight: SPACING.l,
    paddingVertical: SPACING.s,
  },
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  track: { flex: 1, height: 8 },
  bar: { height: 8, borderRadius: 4 },
});
