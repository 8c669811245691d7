import { canEditFinance, canViewFinance } from '@aboio/domain/access';

import { t } from '@/i18n';
import type { Feature, MoreItem } from '@/registry/feature';

import { MovementTradeSection } from './components/MovementTradeSection';
import { UnpricedNotice } from './components/UnpricedNotice';
import { TRADE_DESCRIBERS } from './describers';
import { EditTradeScreen } from './screens/EditTradeScreen';
import { MovementPricingScreen } from './screens/MovementPricingScreen';
import { NewTradeScreen } from './screens/NewTradeScreen';
import { TradeDetailScreen } from './screens/TradeDetailScreen';
import { TradeListScreen } from './screens/TradeListScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    TradeList: undefined;
    NewTrade: { movementIds: string[] };
    TradeDetail: { tradeId: string };
    EditTrade: { tradeId: string };
  }
}

const TRADE_LIST_ITEM: MoreItem = {
  section: 'farm',
  label: t('trades.title'),
  description: t('trades.description'),
  icon: 'pricetag-outline',
  routeName: 'TradeList',
};

export const tradesFeature: Feature = {
  screens: [
    { name: 'TradeList', component: TradeListScreen, isAllowed: canViewFinance },
    { name: 'TradeDetail', component: TradeDetailScreen, isAllowed: canViewFinance },
    { name: 'MovementPricing', component: MovementPricingScreen, isAllowed: canEditFinance },
    { name: 'NewTrade', component: NewTradeScreen, isAllowed: canEditFinance },
    { name: 'EditTrade', component: EditTradeScreen, isAllowed: canEditFinance },
  ],
  moreItems: [TRADE_LIST_ITEM],
  financeShortcuts: [TRADE_LIST_ITEM],
  financeNotices: [UnpricedNotice],
  movementDetailSections: [MovementTradeSection],
  tableDescribers: TRADE_DESCRIBERS,
};
