import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../components/art/Logo';
import { Gradient } from '../../../components/common';

export const SplashScreen = () => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.splash}
    >
      <Gradient />
      <View>
        <Logo bare size={112} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
