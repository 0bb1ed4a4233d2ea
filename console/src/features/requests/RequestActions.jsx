import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.jsx';
import { Dialog } from '../../components/common/Dialog.jsx';
import { useAction } from '../../hooks/useAction.js';
import { declineListingRequest } from '../../services/listingRequests.js';

const prefilledEventForm = ({ id: requestId, title, area, day }) =>
  `/events/new?${new URLSearchParams(
    Object.entries({ requestId, title, area, day }).filter(
      ([, value]) => value,
    ),
  )}`;

export const RequestActions = ({ request }) => {
  const { t } = useTranslation('requests');
  const [isDeclining, setDeclining] = useState(false);
  const decline = useAction(declineListingRequest, t('declined'));
  const close = () => setDeclining(false);

  return (
    <>
      <Button small to={prefilledEventForm(request)}>
        {t('list')}
      </Button>{' '}
      <Button small variant="plain" onClick={() => setDeclining(true)}>
        {t('decline')}
      </Button>
      {isDeclining && (
        <Dialog title={t('declineTitle')} onClose={close}>
          <p className="multiline">
            {t('declineBody', { title: request.title })}
          </p>
          <div className="row end">
            <Button variant="plain" onClick={close}>
              {t('close')}
            </Button>
            <Button
              variant="danger"
              busy={decline.isPending}
              onClick={() => decline.mutate(request.id, { onSettled: close })}
            >
              {t('decline')}
            </Button>
          </div>
        </Dialog>
      )}
    </>
  );
};
