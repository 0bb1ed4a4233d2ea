import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog.jsx';

/** Asks before the page is left while `when` holds. A page that has saved leaves with `replace`. */
export const UnsavedGuard = ({ when }) => {
  const { t } = useTranslation();
  const blocker = useBlocker(
    ({ historyAction }) => when && historyAction !== 'REPLACE',
  );
  useBeforeUnload(useCallback(event => when && event.preventDefault(), [when]));
  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        title={t('unsaved.title')}
        confirmLabel={t('unsaved.leave')}
        closeLabel={t('unsaved.stay')}
        onConfirm={blocker.proceed}
        onClose={blocker.reset}
      >
        <p>{t('unsaved.body')}</p>
      </ConfirmDialog>
    )
  );
};
