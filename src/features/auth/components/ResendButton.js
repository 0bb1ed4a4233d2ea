import { SIGN_IN_CODE } from '@genchi/domain/limits';
import { SECOND } from '@genchi/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { requestCode } from '../../../services/auth';
import { serverNow } from '../../../store/useClockStore';
import { showToast } from '../../../store/useToastStore';

export const ResendButton = ({ email, onSent }) => {
  const { t } = useTranslation('auth');
  const [sentAt, setSentAt] = useState(serverNow);
  const waited = Math.max(0, Math.floor((useNow(SECOND) - sentAt) / SECOND));
  const seconds = SIGN_IN_CODE.resendSeconds - waited;

  const resend = useAction(() => requestCode(email), {
    onSuccess: () => {
      setSentAt(serverNow());
      showToast(t('code.resent'));
      onSent();
    },
  });

  return (
    <Button
      variant="text"
      title={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      disabled={seconds > 0}
      busy={resend.busy}
      onPress={resend.run}
    />
  );
};
