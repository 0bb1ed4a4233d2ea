import { CardScreen } from './screens/CardScreen';
import { PaymentHistoryScreen } from './screens/PaymentHistoryScreen';

export const paymentRoutes = [
  { name: 'Card', component: CardScreen },
  { name: 'PaymentHistory', component: PaymentHistoryScreen },
];
