import { useTranslation } from 'react-i18next';
import { BackHandler, Modal } from 'react-native';
import { legalRoutes } from '../features/legal/routes';
import { PaymentHistoryScreen } from '../features/payments/screens/PaymentHistoryScreen';
import { DeleteAccountScreen } from '../features/safety/screens/DeleteAccountScreen';
import { SuspensionScreen } from '../features/safety/screens/SuspensionScreen';
import { WarningScreen } from '../features/safety/screens/WarningScreen';
import { useMe } from '../hooks/useMe';
import { useOverlay } from '../store/useOverlayStore';
import { StackNavigator } from './StackNavigator';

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
  const isWarned = status === 'warned';
  useOverlay(isWarned);
  if (status === 'suspended') {
    return <StackNavigator routes={SUSPENDED_ROUTES} />;
  }
  return (
    <>
      {children}
      {isWarned && (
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
