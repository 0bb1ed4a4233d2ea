import { membersToConfirm } from '@genchi/domain/groups';
import { FEE_YEN } from '@genchi/domain/limits';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '../../../components/common';
import { useNow } from '../../../hooks/useNow';
import { useWording } from '../../../hooks/useWording';
import { Fact } from './Fact';

export const isChargedAtOnce = group =>
  membersToConfirm(group) <= (group.isMember ? 0 : 1);

export const useIsRefundable = group => useNow() < new Date(group.refundUntil);

/** What a seat costs, when it is charged, and until when it can be given up. */
export const FeeTerms = ({ group, ...section }) => {
  const { t } = useTranslation('groups');
  const { dateText, yenText } = useWording();
  const isRefundable = useIsRefundable(group);
  const isOpen = group.status === 'open';
  const time = dateText(group.refundUntil, 'dateTime');

  return (
    <Section title={t('detail.terms')} {...section}>
      <Fact
        icon="pricetag-outline"
        label={t('terms.fee')}
        value={t('terms.amount', { fee: yenText(FEE_YEN) })}
      />
      {group.seat?.paymentState && (
        <Fact
          icon="receipt-outline"
          label={t('detail.yourFee')}
          value={t(
            `payments:history.standings.${group.seat.paymentState}.label`,
          )}
        />
      )}
      {(isOpen || !group.isMember) && (
        <Fact
          icon="time-outline"
          label={t('terms.charge')}
          detail={
            isChargedAtOnce(group)
              ? t('terms.chargedAtOnce')
              : t('terms.heldThenCharged')
          }
        />
      )}
      <Fact
        icon="hourglass-outline"
        label={isOpen ? t('terms.deadline') : t('terms.joinsClose')}
        value={dateText(
          isOpen ? group.deadlineAt : group.joinsCloseAt,
          'dateTime',
        )}
        detail={isOpen && t('terms.deadlineRule')}
      />
      <Fact
        icon="arrow-undo-outline"
        label={t('terms.refund')}
        value={
          isRefundable ? t('terms.refundBefore', { time }) : t('terms.noRefund')
        }
        detail={
          isRefundable
            ? t('terms.refundRule')
            : t('terms.noRefundRule', { time })
        }
      >
        {!isChargedAtOnce(group) && (
          <Text variant="small">{t('terms.freeUntilConfirmed')}</Text>
        )}
      </Fact>
    </Section>
  );
};
