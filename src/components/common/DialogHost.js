import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { answerDialog, useDialogStore } from '../../store/useDialogStore';
import { Button } from './Button';
import { Text } from './Text';

/** Draws the question put by `askToConfirm`. */
export const DialogHost = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useDialogStore(dialog => dialog.question);
  if (!question) {
    return null;
  }
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('cancel'),
    danger,
  } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => answerDialog(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message && (
            <Text variant="small" color="secondary">
              {message}
            </Text>
          )}
          <Button
            title={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            onPress={() => answerDialog(true)}
            style={styles.confirm}
          />
          <Button
            title={cancelLabel}
            variant="text"
            onPress={() => answerDialog(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.l,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.s,
    padding: SPACING.l,
    paddingBottom: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  confirm: { marginTop: 12 },
}));
