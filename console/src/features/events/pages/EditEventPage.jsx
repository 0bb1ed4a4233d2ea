import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Card } from '../../../components/common/Card.jsx';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog.jsx';
import { Facts } from '../../../components/common/Facts.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { Loaded } from '../../../components/common/States.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { editEvent, fetchEvent } from '../../../services/events.js';
import { reportDone } from '../../../utils/reportDone.js';
import { EventPlace, EventTime } from '../components/EventCells.jsx';
import { EventForm } from '../components/EventForm.jsx';
import { Impact } from '../components/Impact.jsx';
import { useListing } from '../hooks/useListing.js';
import { changesTo, movesGroups, scheduleOf } from '../schedule.js';

const TimeAndPlace = ({ event }) => (
  <>
    <p>
      <EventTime event={event} />
    </p>
    <EventPlace event={event} />
  </>
);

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
    return impact.groups > 0 && movesGroups(changesTo(query.data, listing))
      ? setUnconfirmed({ listing, impact })
      : save(listing);
  };

  return (
    <Page title={t('edit.title')} back={address}>
      <Loaded query={query}>
        {event => (
          <div className="split">
            <EventForm
              initial={{ ...event, ...scheduleOf(event) }}
              submitLabel={t('save')}
              onSubmit={saveOrAsk}
            />
            <Card title={t('impact.title')}>
              <Impact impact={event.impact} />
              <p className="caption">{t('edit.harmless')}</p>
            </Card>
          </div>
        )}
      </Loaded>
      {unconfirmed && (
        <ConfirmDialog
          title={t('edit.question')}
          confirmLabel={t('edit.confirm')}
          closeLabel={t('unsaved.stay')}
          variant="primary"
          busy={confirming.isPending}
          onConfirm={() =>
            confirming.mutate(unconfirmed.listing, { onError: closeDialog })
          }
          onClose={closeDialog}
        >
          <Facts
            facts={[
              [t('edit.before'), <TimeAndPlace event={query.data} />],
              [t('edit.after'), <TimeAndPlace event={unconfirmed.listing} />],
            ]}
          />
          <Impact impact={unconfirmed.impact} />
          <p>{t('edit.effect')}</p>
        </ConfirmDialog>
      )}
    </Page>
  );
};
