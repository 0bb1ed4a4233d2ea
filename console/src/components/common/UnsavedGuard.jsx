import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Button } from './Button.jsx';
import { Dialog } from './Dialog.jsx';

/** Asks before the page is left while `when` holds. A page that has saved leaves with `replace`. */
export const UnsavedGuard = ({ when }) => {
  const { t } = useTranslation();
  const blocker = useBlocker(
    ({ historyAction }) => when && historyAction !== 'REPLACE',
  );
  useBeforeUnload(useCallback(event => when && event.preventDefault(), [when]));
  return (
    blocker.state === 'blocked' && (
      <Dialog title={t('unsaved.title')} onClose={blocker.reset}>
        <p>{t('unsaved.body')}</p>
        <div className="row end">
          <Button variant="plain" onClick={blocker.reset}>
            {t('unsaved.stay')}
          </Button>
          <Button variant="danger" onClick={blocker.proceed}>
            {t('unsaved.leave')}
          </Button>
        </div>
      </Dialog>
    )
  );
};
