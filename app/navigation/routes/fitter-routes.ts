import { JobFormScreen } from '../../fitter/JobFormScreen';
import { JobHistoryScreen } from '../../fitter/JobHistoryScreen';
import { JobScreen } from '../../fitter/JobScreen';
import { UnsentChangesScreen } from '../../fitter/UnsentChangesScreen';
import { useIsMember } from '../access';

export const fitterRoutes = {
  Job: { screen: JobScreen, if: useIsMember, linking: 'jobs/:jobId' },
  JobForm: {
    screen: JobFormScreen,
    if: useIsMember,
    linking: 'jobs/:jobId/forms/:formId',
    // On iOS a signature's stroke would otherwise swipe the screen away.
    options: { gestureEnabled: false },
  },
  JobHistory: { screen: JobHistoryScreen, if: useIsMember, linking: 'job-history' },
  // Open to all: a customer's messages wait here too, as does a removed fitter's work.
  UnsentChanges: { screen: UnsentChangesScreen, linking: 'unsent' },
};
