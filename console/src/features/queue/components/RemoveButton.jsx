import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTrashOutline } from 'react-icons/io5';
import { Button } from '../../../components/common/Button.jsx';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog.jsx';
import { useAction } from '../../../hooks/useAction.js';

/** `what` is message, note or avatar. Removal cannot be undone, so it asks first. */
export const RemoveButton = ({ what, quote, onRemove }) => {
  const { t } = useTranslation('queue');
  const [isAsking, setAsking] = useState(false);
  const removal = useAction(onRemove, t('remove.done'));
  const close = () => setAsking(false);
  return (
    <>
      <Button
        small
        variant="plain"
        icon={IoTrashOutline}
        onClick={() => setAsking(true)}
      >
        {t(`remove.${what}.label`)}
      </Button>
      {isAsking && (
        <ConfirmDialog
          title={t(`remove.${what}.question`)}
          confirmLabel={t('remove.confirm')}
          busy={removal.isPending}
          onConfirm={() => removal.mutate(undefined, { onSettled: close })}
          onClose={close}
        >
          {quote && <p className="exhibit multiline">{quote}</p>}
          <p className="muted">{t('remove.consequence')}</p>
        </ConfirmDialog>
      )}
    </>
  );
};
