import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Icon,
  QueryView,
  Skeleton,
  Text,
} from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useOnline } from '../../../hooks/useOnline';
import { useWording } from '../../../hooks/useWording';
import { useCard } from '../hooks/useCard';
import { useSaveCard } from '../hooks/useSaveCard';
import { CARD_FACE_HEIGHT, CardFace } from './CardFace';

/** Shows the member's card, and adds or replaces it. */
export const CardPanel = ({ onSaved }) => {
  const { t } = useTranslation('payments');
  const { errorText } = useWording();
  const online = useOnline();
  const cardQuery = useCard();
  const { run, busy, error, entered } = useSaveCard(onSaved);
  const startLabel = cardQuery.data ? t('card.replace') : t('card.add');

  return (
    <QueryView
      query={cardQuery}
      skeleton={<Skeleton rows={1} height={CARD_FACE_HEIGHT} />}
    >
      {card => (
        <View style={styles.panel}>
          <CardFace card={card} />
          {error && (
            <Banner role="alert" icon="alert-circle" text={errorText(error)} />
          )}
          <Button
            title={error && entered ? t('common:retry') : startLabel}
            variant={card ? 'secondary' : 'primary'}
            busy={busy}
            disabled={!online}
            onPress={run}
          />
          <View style={styles.assurance}>
            <Icon name="lock-closed" size={16} color="secondary" />
            <Text variant="caption" color="secondary" style={styles.words}>
              {t('card.privacy')}
            </Text>
          </View>
        </View>
      )}
    </QueryView>
  );
};

const styles = StyleSheet.create({
  panel: { gap: SPACING.m },
  assurance: { flexDirection: 'row', gap: SPACING.s },
  words: { flex: 1 },
});
