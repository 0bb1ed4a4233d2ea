import { seatProblem } from '@genchi/domain/groups';
import { FEE_YEN } from '@genchi/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { useOnline } from '../../../hooks/useOnline';
import { useWording } from '../../../hooks/useWording';
import { useWithCard } from '../hooks/useWithCard';

export const JoinBar = ({ group }) => {
  const { t } = useTranslation('groups');
  const { errorText, yenText } = useWording();
  const navigation = useNavigation();
  const online = useOnline();
  const now = useNow();
  const withCard = useWithCard();
  const code = group.joinRefusal ?? seatProblem(group, now);
  const confirmFee = () =>
    navigation.navigate('ConfirmFee', { groupId: group.id });

  return (
    <>
      {code && <Banner text={errorText({ code })} />}
      <View style={styles.bar}>
        <View>
          <Text variant="caption" color="secondary">
            {t('terms.fee')}
          </Text>
          <Text variant="headline">{yenText(FEE_YEN)}</Text>
        </View>
        <Button
          title={t('join')}
          disabled={!online || Boolean(code)}
          onPress={() => withCard(confirmFee)}
          style={styles.join}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.l },
  join: { flex: 1 },
});
