import { canEditFinance, canViewFinance } from '@aboio/domain/access';
import type { EntryKind } from '@aboio/domain/finance';
import type { ComponentType } from 'react';

import type { Feature, MoreItem } from '@/registry/feature';

import type { CashDirection } from './components/cash/CashForm';
import { AnimalFinanceSection } from './components/linked/AnimalFinanceSection';
import { LotFinanceSection } from './components/linked/LotFinanceSection';
import { FINANCE_DESCRIBERS } from './describers';
import type { EntryValues } from './forms/entryValues';
import type { CostCentreTarget, LinkTarget } from './repositories/ledgerRepository';
import { AccountStatementScreen } from './screens/AccountStatementScreen';
import { EditCashTransactionScreen, NewCashTransactionScreen } from './screens/CashFormScreens';
import { CashTransactionDetailScreen } from './screens/CashTransactionDetailScreen';
import { CostCentreFormScreen } from './screens/CostCentreFormScreen';
import { EditEntryScreen } from './screens/EditEntryScreen';
import { EntryDetailScreen } from './screens/EntryDetailScreen';
import { FinanceScreen } from './screens/FinanceScreen';
import { FinancialAccountFormScreen } from './screens/FinancialAccountFormScreen';
import { CostCentreLedgerScreen, LinkedLedgerScreen } from './screens/LedgerScreens';
import { NewEntryScreen } from './screens/NewEntryScreen';
import { SettlementScreen } from './screens/SettlementScreen';
import { EditAccountTransferScreen, NewAccountTransferScreen } from './screens/TransferFormScreens';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** `copiedValues` fill every field but the due date. */
    NewEntry: { kind: EntryKind; link?: LinkTarget; copiedValues?: EntryValues };
    EntryDetail: { entryId: string };
    EditEntry: { entryId: string };
    Settlement: { entryId: string };
    NewCashTransaction: { direction: CashDirection; link?: LinkTarget; accountId?: string };
    /** For a transaction that belongs to no entry. A settlement is shown in `EntryDetail`. */
    CashTransactionDetail: { transactionId: string };
    EditCashTransaction: { transactionId: string };
    NewAccountTransfer: undefined;
    EditAccountTransfer: { transferId: string };
    AccountStatement: { accountId: string };
    /** Edits `accountId`, or else creates an account, with `newId` if it is given. */
    FinancialAccountForm: { accountId?: string; newId?: string };
    CostCentreLedger: CostCentreTarget;
    /** Edits `costCentreId`, or else creates a centre, with `newId` if it is given. */
    CostCentreForm: { costCentreId?: string; newId?: string };
    LinkedLedger: { link: LinkTarget; name?: string };
  }
}

declare module '@/registry/feature' {
  interface Contributions {
    /** Rendered above the list of entries. The component may render nothing. */
    financeNotices: ComponentType;
    /** Listed below the accounts. */
    financeShortcuts: MoreItem;
  }
}

export const financeFeature: Feature = {
  tabs: [{ name: 'Finance', component: FinanceScreen }],
  screens: [
    { name: 'NewEntry', component: NewEntryScreen, isAllowed: canEditFinance },
    { name: 'EntryDetail', component: EntryDetailScreen, isAllowed: canViewFinance },
    { name: 'EditEntry', component: EditEntryScreen, isAllowed: canEditFinance },
    { name: 'Settlement', component: SettlementScreen, isAllowed: canEditFinance },
    { name: 'NewCashTransaction', component: NewCashTransactionScreen, isAllowed: canEditFinance },
    {
      name: 'CashTransactionDetail',
      component: CashTransactionDetailScreen,
      isAllowed: canViewFinance,
    },
    {
      name: 'EditCashTransaction',
      component: EditCashTransactionScreen,
      isAllowed: canEditFinance,
    },
    { name: 'NewAccountTransfer', component: NewAccountTransferScreen, isAllowed: canEditFinance },
    {
      name: 'EditAccountTransfer',
      component: EditAccountTransferScreen,
      isAllowed: canEditFinance,
    },
    { name: 'AccountStatement', component: AccountStatementScreen, isAllowed: canViewFinance },
    {
      name: 'FinancialAccountForm',
      component: FinancialAccountFormScreen,
      isAllowed: canEditFinance,
    },
    { name: 'CostCentreLedger', component: CostCentreLedgerScreen, isAllowed: canViewFinance },
    { name: 'CostCentreForm', component: CostCentreFormScreen, isAllowed: canEditFinance },
    { name: 'LinkedLedger', component: LinkedLedgerScreen, isAllowed: canViewFinance },
  ],
  tableDescribers: FINANCE_DESCRIBERS,
  animalDetailSections: [{ order: 50, component: AnimalFinanceSection }],
  lotDetailSections: [LotFinanceSection],
};
