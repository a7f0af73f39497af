import { ExtraWorkScreen } from '../../fitter/ExtraWorkScreen';
import { JobFormScreen } from '../../fitter/JobFormScreen';
import { JobHistoryScreen } from '../../fitter/JobHistoryScreen';
import { JobScreen } from '../../fitter/JobScreen';
import { LeadScreen } from '../../fitter/LeadScreen';
import { MessagesScreen } from '../../fitter/MessagesScreen';
import { TakePaymentScreen } from '../../fitter/TakePaymentScreen';
import { UnsentChangesScreen } from '../../fitter/UnsentChangesScreen';
import { useIsMember } from '../access';

export const fitterRoutes = {
  CustomerMessages: { screen: MessagesScreen, linking: 'chats' },
  JobHistory: { screen: JobHistoryScreen, if: useIsMember, linking: 'job-history' },
  Job: { screen: JobScreen, if: useIsMember, linking: 'jobs/:jobId' },
  ExtraWork: { screen: ExtraWorkScreen, linking: 'jobs/:jobId/extra-work', if: useIsMember },
  JobForm: {
    screen: JobFormScreen,
    if: useIsMember,
    linking: 'jobs/:jobId/forms/:formId',
    // On iOS a signature's stroke would otherwise swipe the screen away.
    options: { gestureEnabled: false },
  },
  TakePayment: { screen: TakePaymentScreen, linking: 'jobs/:jobId/payment', if: useIsMember },
  Lead: { screen: LeadScreen, linking: 'leads/:requestId', if: useIsMember },
  // Open to all: a customer's messages wait here too, as does a removed fitter's work.
  UnsentChanges: { screen: UnsentChangesScreen, linking: 'unsent' },
};
