import { RequestScreen } from '../../customer/RequestScreen';
import { LeadScreen } from '../../fitter/LeadScreen';
import { AutoQuoteRuleScreen } from '../../office/AutoQuoteRuleScreen';
import { AutoQuoteRulesScreen } from '../../office/AutoQuoteRulesScreen';
import { useIsAdmin, useIsMember } from '../access';

export const requestRoutes = {
  Request: { screen: RequestScreen, linking: 'requests/:requestId' },
  Lead: { screen: LeadScreen, linking: 'leads/:requestId', if: useIsMember },
  AutoQuoteRules: { screen: AutoQuoteRulesScreen, linking: 'shop/rules', if: useIsAdmin },
  AutoQuoteRule: { screen: AutoQuoteRuleScreen, linking: 'shop/rule/:ruleId?', if: useIsAdmin },
};
