import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import { showToast } from '../../../store/useToastStore';
import { CardPanel } from '../components/CardPanel';
import { FeeGuide } from '../components/FeeGuide';

export const CardScreen = ({ navigation }) => {
  const { t } = useTranslation('payments');

  const returnToTask = () => {
    showToast(t('card.saved'));
    if (navigation.isFocused() && navigation.canGoBack()) {
      navigation.goBack();
    }
  };

  return (
    <Screen scroll ground="grouped" header={<Header title={t('card.title')} />}>
      <CardPanel onSaved={returnToTask} />
      <FeeGuide />
    </Screen>
  );
};
