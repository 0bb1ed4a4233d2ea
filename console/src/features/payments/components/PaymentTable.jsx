import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Badge } from '../../../components/common/Badge.jsx';
import { PersonLink } from '../../../components/common/Person.jsx';
import { PagedTable } from '../../../components/common/Table.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { PaymentAction } from './PaymentAction.jsx';

const STATE_TONES = {
  authorized: 'warning',
  captured: 'success',
  failed: 'error',
};

const State = ({
  payment: { state, reason, inFlight, attention, attentionAt },
}) => {
  const { t } = useTranslation('payments');
  if (attentionAt) {
    return (
      <>
        <Badge tone="error">{t(`attention.${attention}.name`)}</Badge>
        <p className="caption">{t(`attention.${attention}.advice`)}</p>
      </>
    );
  }
  return (
    <>
      {state && <Badge tone={STATE_TONES[state]}>{t(`state.${state}`)}</Badge>}
      {inFlight && <p className="caption">{t(`inFlight.${inFlight}`)}</p>}
      {reason && <p className="caption">{t(`reason.${reason}`)}</p>}
    </>
  );
};

const memberColumn = t => ({
  header: t('column.member'),
  cell: ({ member }) => (member ? <PersonLink person={member} /> : '—'),
});

const paymentColumns = (t, format) => [
  {
    header: t('column.event'),
    cell: ({ event, providerIntentId, createdAt }) => (
      <>
        {event && <Link to={`/events/${event.id}`}>{event.title}</Link>}
        <p className="caption">{format.time(createdAt)}</p>
        <p className="caption">{providerIntentId}</p>
      </>
    ),
  },
  {
    header: t('column.amount'),
    cell: ({ amountYen }) => format.yen(amountYen),
    fit: true,
  },
  { header: t('column.state'), cell: payment => <State payment={payment} /> },
  {
    header: t('column.actions'),
    cell: payment => (
      <>
        {payment.isRefundable && (
          <PaymentAction
            payment={payment}
            action="refund"
            variant="secondary"
          />
        )}{' '}
        {payment.attentionAt && (
          <PaymentAction payment={payment} action="resolve" variant="plain" />
        )}
      </>
    ),
    fit: true,
  },
];

export const PaymentTable = ({ withMember, ...table }) => {
  const { t } = useTranslation('payments');
  const columns = paymentColumns(t, useFormat());
  return (
    <PagedTable
      columns={withMember ? [memberColumn(t), ...columns] : columns}
      {...table}
    />
  );
};
