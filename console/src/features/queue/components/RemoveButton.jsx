import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTrashOutline } from 'react-icons/io5';
import { Button } from '../../../components/common/Button.jsx';
import { Dialog } from '../../../components/common/Dialog.jsx';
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
        <Dialog title={t(`remove.${what}.question`)} onClose={close}>
          {quote && <p className="exhibit multiline">{quote}</p>}
          <p className="muted">{t('remove.consequence')}</p>
          <div className="row end">
            <Button variant="plain" onClick={close}>
              {t('close')}
            </Button>
            <Button
              variant="danger"
              busy={removal.isPending}
              onClick={() => removal.mutate(undefined, { onSettled: close })}
            >
              {t('remove.confirm')}
            </Button>
          </div>
        </Dialog>
      )}
    </>
  );
};
