import { FEE_YEN } from '@genchi/domain/limits';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Header,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../../components/common';
import { FIGURES } from '../../../constants/figures';
import { SPACING } from '../../../constants/theme';
import { useBackButton } from '../../../hooks/useBackButton';
import { useOnline } from '../../../hooks/useOnline';
import { useWording } from '../../../hooks/useWording';
import { showToast } from '../../../store/useToastStore';
import { cardName } from '../../payments/cardNames';
import { useCard } from '../../payments/hooks/useCard';
import { useFeePayment } from '../hooks/useFeePayment';
import { FeeTerms, isChargedAtOnce, useIsRefundable } from './FeeTerms';

// Nothing here is cut short: it is the record of what the member agrees to.
const Order = ({ group: { event, part, meetAt } }) => {
  const { t } = useTranslation('groups');
  const { dateText } = useWording();
  return (
    <Card style={styles.order}>
      <Text variant="heading">{event.title}</Text>
      <Text
        variant="small"
        color="secondary"
      >{`${dateText(event.startsAt, 'fullDateTime')}\n${event.venueName}`}</Text>
      <Text variant="smallBold" color="accent">
        {`${t(`part.${part}`)}\n${t('meetsAt', { time: dateText(meetAt, 'dateTime') })}`}
      </Text>
    </Card>
  );
};

/** The last screen before any fee: every term of the sale, and the one button that agrees to them. */
export const FeeConfirmation = ({ group, action, send, onPaid, onBack }) => {
  const { t } = useTranslation('groups');
  const { errorText, yenText } = useWording();
  const navigation = useNavigation();
  const online = useOnline();
  const isRefundable = useIsRefundable(group);
  const { data: card } = useCard();
  const payment = useFeePayment(send, {
    onPaid,
    onUnauthenticated: () => showToast(t('fee.notAuthenticated')),
  });

  const goBackUnlessPaying = () => payment.busy || onBack();
  useBackButton(useIsFocused(), goBackUnlessPaying);

  const changeCard = {
    title: t('fee.changeCard'),
    onPress: () => {
      payment.reset();
      navigation.navigate('Card');
    },
  };

  const footer = (
    <>
      {payment.error && (
        <Banner
          role="alert"
          icon="alert-circle"
          text={errorText(payment.error)}
        />
      )}
      <View style={styles.total}>
        <Text variant="small" color="secondary">
          {t('fee.total')}
        </Text>
        <Text variant="headline">{yenText(FEE_YEN)}</Text>
      </View>
      {payment.error?.code === 'card_declined' ? (
        <Button icon="card-outline" {...changeCard} />
      ) : (
        <Button
          variant="pay"
          title={action}
          busy={payment.busy}
          disabled={!online}
          onPress={payment.run}
        />
      )}
    </>
  );

  return (
    <Screen
      scroll
      ground="wash"
      header={<Header title={t('fee.title')} onBack={goBackUnlessPaying} />}
      footer={footer}
    >
      {!isRefundable && (
        <Banner
          text={
            isChargedAtOnce(group)
              ? t('fee.finalAtOnce', FIGURES)
              : t('fee.finalOnceConfirmed', FIGURES)
          }
        />
      )}
      <Order group={group} />
      <FeeTerms group={group} note={t('fee.noTicket')} />
      <Section>
        <ListRow
          icon="card-outline"
          title={changeCard.title}
          subtitle={card && cardName(card)}
          disabled={payment.busy}
          onPress={changeCard.onPress}
        />
      </Section>
    </Screen>
  );
};

const styles = StyleSheet.create({
  order: { gap: SPACING.xs },
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
