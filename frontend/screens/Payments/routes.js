import PaymentHistoryScreen from './PaymentHistoryScreen';
import PaymentReceiptScreen from './PaymentReceiptScreen';

export default {
  screens: [
    { name: 'PaymentHistory', component: PaymentHistoryScreen, path: 'payments' },
    { name: 'PaymentReceipt', component: PaymentReceiptScreen, path: 'payments/:paymentId' },
  ],
};
