import { BlockTimeScreen } from '../../office/BlockTimeScreen';
import { ConflictNotesScreen } from '../../office/ConflictNotesScreen';
import { LiveMapScreen } from '../../office/LiveMapScreen';
import { useIsAdmin } from '../access';

export const dispatchRoutes = {
  LiveMap: { screen: LiveMapScreen, linking: 'dispatch/map', if: useIsAdmin },
  ConflictNotes: { screen: ConflictNotesScreen, linking: 'dispatch/conflicts', if: useIsAdmin },
  BlockTime: { screen: BlockTimeScreen, linking: 'dispatch/block/:date', if: useIsAdmin },
};
