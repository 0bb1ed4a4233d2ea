import { useTranslation } from 'react-i18next';
import { IoTrashOutline } from 'react-icons/io5';
import { ConfirmButton } from '../../../components/common/ConfirmButton.jsx';

/** `what` is message, note or avatar. */
export const RemoveButton = ({ what, quote, onRemove }) => {
  const { t } = useTranslation('queue');
  return (
    <ConfirmButton
      label={t(`remove.${what}.label`)}
      icon={IoTrashOutline}
      title={t(`remove.${what}.question`)}
      confirmLabel={t('remove.confirm')}
      doneText={t('remove.done')}
      onConfirm={onRemove}
    >
      {quote && <p className="exhibit multiline">{quote}</p>}
      <p className="muted">{t('remove.consequence')}</p>
    </ConfirmButton>
  );
};
