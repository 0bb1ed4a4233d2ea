import { leaveOutcome } from '@genchi/domain/groups';
import { FEE_YEN } from '@genchi/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';
import { useWording } from '../../../hooks/useWording';
import { cancelGroup, leaveGroup } from '../../../services/groups';
import { serverNow } from '../../../store/useClockStore';
import { askToConfirm } from '../../../store/useDialogStore';
import { showError, showToast } from '../../../store/useToastStore';
import { keepGroup, refreshGroups } from '../groupCache';

// A refusal usually means that the group has changed since it was drawn.
const onError = error => {
  showError(error);
  refreshGroups();
};

/** Leave, and the starter's Cancel. Each says what will happen to the fee before it acts. */
export const ExitButtons = ({ group }) => {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const online = useOnline();
  const fee = useWording().yenText(FEE_YEN);
  const canCancel = useMe().id === group.starterId && group.status === 'open';

  const cancel = useAction(cancelGroup, { onSuccess: keepGroup, onError });
  const leave = useAction(outcome => leaveGroup(group.id, outcome), {
    onSuccess: left => {
      showToast(t('leave.done'));
      const isHiddenByBlock = !left.status;
      if (isHiddenByBlock) {
        navigation.popToTop();
        refreshGroups();
      } else {
        keepGroup(left);
      }
    },
    onError,
  });

  const askToLeave = async () => {
    const outcome = leaveOutcome(group, group.seat, serverNow());
    const agreed = await askToConfirm({
      title: t('leave.title'),
      message: `${t(`leave.outcome.${outcome}`, { fee })}\n${t('leave.chat')}`,
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.stay'),
      danger: true,
    });
    if (agreed) {
      leave.run(outcome);
    }
  };

  const askToCancel = async () => {
    const agreed = await askToConfirm({
      title: t('cancel.title'),
      message: t('cancel.message', { fee }),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      danger: true,
    });
    if (agreed) {
      cancel.run(group.id);
    }
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="exit-outline"
        title={t('leave.action')}
        busy={leave.busy}
        disabled={!online}
        onPress={askToLeave}
      />
      {canCancel && (
        <Button
          variant="text"
          title={t('cancel.action')}
          busy={cancel.busy}
          disabled={!online}
          onPress={askToCancel}
        />
      )}
    </>
  );
};
