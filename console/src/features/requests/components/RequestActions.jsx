import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button.jsx';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { declineListingRequest } from '../../../services/listingRequests.js';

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
      <Button small variant="secondary" to={prefilledEventForm(request)}>
        {t('list')}
      </Button>{' '}
      <Button small variant="plain" onClick={() => setDeclining(true)}>
        {t('decline')}
      </Button>
      {isDeclining && (
        <ConfirmDialog
          title={t('declineTitle')}
          confirmLabel={t('decline')}
          busy={decline.isPending}
          onConfirm={() => decline.mutate(request.id, { onSettled: close })}
          onClose={close}
        >
          <p className="multiline">
            {t('declineBody', { title: request.title })}
          </p>
        </ConfirmDialog>
      )}
    </>
  );
};
