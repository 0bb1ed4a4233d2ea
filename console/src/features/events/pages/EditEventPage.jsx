import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Button } from '../../../components/common/Button.jsx';
import { Dialog } from '../../../components/common/Dialog.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { Loaded } from '../../../components/common/States.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { editEvent, fetchEvent } from '../../../services/events.js';
import { reportDone } from '../../../utils/reportDone.js';
import { EventForm } from '../components/EventForm.jsx';
import { Impact } from '../components/Impact.jsx';
import { useListing } from '../hooks/useListing.js';
import { changesTo, scheduleOf } from '../schedule.js';

export const EditEventPage = () => {
  const { t } = useTranslation('events');
  const navigate = useNavigate();
  const { query, address } = useListing();
  const [unconfirmed, setUnconfirmed] = useState(null);
  const closeDialog = () => setUnconfirmed(null);

  const save = async listing => {
    await editEvent(query.data.id, changesTo(query.data, listing));
    await reportDone(t('edit.done'));
    navigate(address, { replace: true });
  };
  const confirming = useAction(save);

  // Counted again now, since members may have joined while the form was open.
  const saveOrAsk = async listing => {
    const { impact } = await fetchEvent(query.data.id);
    return impact.groups > 0
      ? setUnconfirmed({ listing, impact })
      : save(listing);
  };

  return (
    <Page title={t('edit.title')} back={address}>
      <Loaded query={query}>
        {event => (
          <EventForm
            initial={{ ...event, ...scheduleOf(event) }}
            submitLabel={t('save')}
            onSubmit={saveOrAsk}
          />
        )}
      </Loaded>
      {unconfirmed && (
        <Dialog title={t('edit.question')} onClose={closeDialog}>
          <Impact impact={unconfirmed.impact} />
          <p>{t('edit.effect')}</p>
          <div className="row end">
            <Button variant="plain" onClick={closeDialog}>
              {t('unsaved.stay')}
            </Button>
            <Button
              busy={confirming.isPending}
              onClick={() =>
                confirming.mutate(unconfirmed.listing, { onError: closeDialog })
              }
            >
              {t('edit.confirm')}
            </Button>
          </div>
        </Dialog>
      )}
    </Page>
  );
};
