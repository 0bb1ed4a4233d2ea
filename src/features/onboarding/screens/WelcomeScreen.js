import { MINIMUM_AGE } from '@genchi/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../components/art/Logo';
import { Button, Screen, Text } from '../../../components/common';
import { GUTTER, SPACING } from '../../../constants/theme';
import { WelcomeCarousel } from '../components/WelcomeCarousel';

export const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation('onboarding');
  return (
    <Screen scroll contentStyle={styles.content}>
      <View style={styles.brand}>
        <Logo size={32} />
        <Text role="heading" variant="headline">
          Genchi
        </Text>
      </View>
      <WelcomeCarousel />
      <View style={styles.actions}>
        <Button
          title={t('start')}
          icon="mail-outline"
          onPress={() => navigation.navigate('Email')}
        />
        <Button
          title={t('rules')}
          variant="text"
          compact
          onPress={() => navigation.navigate('Rules')}
        />
        <Text variant="caption" color="secondary" center>
          {t('audience', { age: MINIMUM_AGE })}
        </Text>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.s, paddingHorizontal: 0, paddingBottom: SPACING.m },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    paddingTop: SPACING.s,
  },
  actions: { gap: SPACING.xs, paddingHorizontal: GUTTER.form },
});
