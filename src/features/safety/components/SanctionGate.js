import { useTranslation } from 'react-i18next';
import { BackHandler, Modal } from 'react-native';
import { useMe } from '../../../hooks/useMe';
import { StackNavigator } from '../../../navigation/StackNavigator';
import { legalRoutes } from '../../legal/routes';
import { PaymentHistoryScreen } from '../../payments/screens/PaymentHistoryScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { SuspensionScreen } from '../screens/SuspensionScreen';
import { WarningScreen } from '../screens/WarningScreen';

const SUSPENDED_ROUTES = [
  { name: 'Suspension', component: SuspensionScreen },
  { name: 'PaymentHistory', component: PaymentHistoryScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  ...legalRoutes,
];

/** A suspension replaces the app. A warning only covers it, so that nothing half-typed is lost. */
export const SanctionGate = ({ children }) => {
  const { t } = useTranslation('safety');
  const { status } = useMe();
  if (status === 'suspended') {
    return <StackNavigator routes={SUSPENDED_ROUTES} />;
  }
  return (
    <>
      {children}
      {status === 'warned' && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          aria-label={t('warning.title')}
          onRequestClose={BackHandler.exitApp}
        >
          <WarningScreen />
        </Modal>
      )}
    </>
  );
};
