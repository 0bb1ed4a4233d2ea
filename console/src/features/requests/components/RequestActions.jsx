import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button.jsx';
import { ConfirmButton } from '../../../components/common/ConfirmButton.jsx';
import { declineListingRequest } from '../../../services/listingRequests.js';

const prefilledEventForm = ({ id: requestId, title, area, day }) =>
  `/events/new?${new URLSearchParams(
    Object.entries({ requestId, title, area, day }).filter(
      ([, value]) => value,
    ),
  )}`;

export const RequestActions = ({ request }) => {
  const { t } = useTranslation('requests');
  return (
    <>
      <Button small variant="secondary" to={prefilledEventForm(request)}>
        {t('list')}
      </Button>{' '}
      <ConfirmButton
        label={t('decline')}
        title={t('declineTitle')}
        confirmLabel={t('decline')}
        doneText={t('declined')}
        onConfirm={() => declineListingRequest(request.id)}
      >
        <p className="multiline">
          {t('declineBody', { title: request.title })}
        </p>
      </ConfirmButton>
    </>
  );
};
