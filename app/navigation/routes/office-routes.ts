import { AutoQuoteRuleScreen } from '../../office/AutoQuoteRuleScreen';
import { AutoQuoteRulesScreen } from '../../office/AutoQuoteRulesScreen';
import { BlockTimeScreen } from '../../office/BlockTimeScreen';
import { ConflictNotesScreen } from '../../office/ConflictNotesScreen';
import { CoverageScreen } from '../../office/CoverageScreen';
import { HoursScreen } from '../../office/HoursScreen';
import { LiveMapScreen } from '../../office/LiveMapScreen';
import { MembersScreen } from '../../office/MembersScreen';
import { PriceImportScreen } from '../../office/PriceImportScreen';
import { PriceListScreen } from '../../office/PriceListScreen';
import { ServicePageEditorScreen } from '../../office/ServicePageEditorScreen';
import { ServicePagesScreen } from '../../office/ServicePagesScreen';
import { ShopDetailsScreen } from '../../office/ShopDetailsScreen';
import { ShopReviewsScreen } from '../../office/ShopReviewsScreen';
import { TakingsScreen } from '../../office/TakingsScreen';
import { VerificationScreen } from '../../office/VerificationScreen';
import { useIsAdmin } from '../access';

export const officeRoutes = {
  BlockTime: { screen: BlockTimeScreen, linking: 'dispatch/block/:date', if: useIsAdmin },
  ConflictNotes: { screen: ConflictNotesScreen, linking: 'dispatch/conflicts', if: useIsAdmin },
  LiveMap: { screen: LiveMapScreen, linking: 'dispatch/map', if: useIsAdmin },
  Coverage: { screen: CoverageScreen, linking: 'shop/coverage', if: useIsAdmin },
  ShopDetails: { screen: ShopDetailsScreen, linking: 'shop/details', if: useIsAdmin },
  Hours: { screen: HoursScreen, linking: 'shop/hours', if: useIsAdmin },
  PriceList: { screen: PriceListScreen, linking: 'shop/prices', if: useIsAdmin },
  PriceImport: { screen: PriceImportScreen, linking: 'shop/prices/import', if: useIsAdmin },
  ShopReviews: { screen: ShopReviewsScreen, linking: 'shop/reviews', if: useIsAdmin },
  AutoQuoteRule: { screen: AutoQuoteRuleScreen, linking: 'shop/rule/:ruleId?', if: useIsAdmin },
  AutoQuoteRules: { screen: AutoQuoteRulesScreen, linking: 'shop/rules', if: useIsAdmin },
  ServicePages: { screen: ServicePagesScreen, linking: 'shop/services', if: useIsAdmin },
  ServicePageEditor: {
    screen: ServicePageEditorScreen,
    linking: 'shop/services/edit/:servicePageId?',
    if: useIsAdmin,
  },
  Takings: { screen: TakingsScreen, linking: 'shop/takings', if: useIsAdmin },
  Members: { screen: MembersScreen, linking: 'shop/team', if: useIsAdmin },
  Verification: { screen: VerificationScreen, linking: 'shop/verification', if: useIsAdmin },
};
