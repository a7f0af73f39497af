import { ReceiptScreen } from '../../account/ReceiptScreen';
import { ExtraWorkScreen } from '../../fitter/ExtraWorkScreen';
import { TakePaymentScreen } from '../../fitter/TakePaymentScreen';
import { TakingsScreen } from '../../office/TakingsScreen';
import { useIsAdmin, useIsMember } from '../access';

export const paymentRoutes = {
  TakePayment: { screen: TakePaymentScreen, linking: 'jobs/:jobId/payment', if: useIsMember },
  ExtraWork: { screen: ExtraWorkScreen, linking: 'jobs/:jobId/extra-work', if: useIsMember },
  Receipt: { screen: ReceiptScreen, linking: 'receipts/:jobId' },
  Takings: { screen: TakingsScreen, linking: 'shop/takings', if: useIsAdmin },
};
