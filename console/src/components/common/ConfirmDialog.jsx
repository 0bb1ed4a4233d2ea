import { useTranslation } from 'react-i18next';
import { Button } from './Button.jsx';
import { Dialog } from './Dialog.jsx';

/** A question with two answers. `variant` and `busy` are the confirming button's. */
export const ConfirmDialog = ({
  title,
  confirmLabel,
  closeLabel,
  variant = 'danger',
  busy,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <div className="row end">
        <Button variant="plain" onClick={onClose}>
          {closeLabel ?? t('close')}
        </Button>
        <Button variant={variant} busy={busy} onClick={onConfirm}>
          {confirmLabel}
        </Button>
      </div>
    </Dialog>
  );
};
