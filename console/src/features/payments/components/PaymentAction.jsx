import { paymentNoteInput } from '@genchi/domain/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button.jsx';
import { Facts } from '../../../components/common/Facts.jsx';
import { NoteDialog } from '../../../components/common/NoteDialog.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { actOnPayment } from '../../../services/payments.js';

export const PaymentAction = ({ payment, action, variant }) => {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button small variant={variant} onClick={() => setAsking(true)}>
        {t(`action.${action}.verb`)}
      </Button>
      {isAsking && (
        <NoteDialog
          title={t(`action.${action}.question`, {
            amount: format.yen(payment.amountYen),
          })}
          input={paymentNoteInput}
          submitLabel={t(`action.${action}.verb`)}
          doneText={t(`action.${action}.done`)}
          onConfirm={note => actOnPayment(payment.id, action, note)}
          onClose={() => setAsking(false)}
        >
          <Facts
            facts={[
              [t('column.member'), payment.member?.nickname],
              [t('column.event'), payment.event?.title],
            ]}
          />
          <p>{t(`action.${action}.effect`)}</p>
        </NoteDialog>
      )}
    </>
  );
};
