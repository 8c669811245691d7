import {
  cashTransactionTable,
  costCentreTable,
  entryTable,
  financialAccountTable,
  type LinkType,
} from '@aboio/domain/finance';

import { formatCents, t } from '@/i18n';
import { defineTableDescriber } from '@/registry/tableDescriber';

const name = { label: t('finance.labels.name') };
const isArchived = { label: t('finance.labels.archived') };

const SHARED_FIELDS = {
  description: { label: t('finance.labels.description') },
  amountCents: { label: t('finance.labels.amount'), format: formatCents },
  accountId: { label: t('finance.labels.account') },
  costCentreId: { label: t('finance.labels.costCentre') },
  linkType: {
    label: t('finance.labels.link'),
    format: (linkType: LinkType) => t(`finance.linkTypes.${linkType}`),
  },
  linkId: { label: t('finance.labels.linkTarget') },
  activity: { label: t('finance.linkTypes.activity') },
};

export const FINANCE_DESCRIBERS = [
  defineTableDescriber(financialAccountTable, {
    label: t('finance.labels.account'),
    icon: 'wallet-outline',
    summaryFields: ['name'],
    fields: {
      name,
      type: {
        label: t('finance.labels.type'),
        format: (type) => t(`finance.accounts.types.${type}`),
      },
      openingBalanceCents: { label: t('finance.labels.openingBalance'), format: formatCents },
      isArchived,
    },
  }),
  defineTableDescriber(costCentreTable, {
    label: t('finance.labels.costCentre'),
    icon: 'git-branch-outline',
    summaryFields: ['name'],
    fields: {
      name,
      parentId: { label: t('finance.labels.parentCentre') },
      tradeKind: {
        label: t('finance.labels.trade'),
        format: (kind) => t(`finance.linked.${kind}`),
      },
      isArchived,
    },
  }),
  defineTableDescriber(entryTable, {
    label: t('finance.labels.entry'),
    icon: 'receipt-outline',
    summaryFields: ['description', 'amountCents', 'dueDate'],
    fields: {
      ...SHARED_FIELDS,
      kind: { label: t('finance.labels.type'), format: (kind) => t(`finance.kinds.${kind}`) },
      dueDate: { label: t('finance.labels.dueDate') },
      counterparty: { label: t('finance.labels.counterparty') },
      cancelledAt: { label: t('finance.labels.cancelledAt') },
      seriesId: { label: t('finance.labels.seriesId'), format: () => t('common.yes') },
      seriesKind: {
        label: t('finance.labels.series'),
        format: (kind) => t(`finance.entryForm.seriesKinds.${kind}`),
      },
      seriesNumber: { label: t('finance.labels.seriesNumber') },
      seriesLength: { label: t('finance.entryForm.seriesLengths.installments') },
      tradeId: { label: t('finance.labels.trade') },
    },
  }),
  defineTableDescriber(cashTransactionTable, {
    label: t('finance.labels.cashTransaction'),
    icon: 'cash-outline',
    summaryFields: ['description', 'amountCents', 'date'],
    fields: {
      ...SHARED_FIELDS,
      date: { label: t('finance.labels.date') },
      entryId: { label: t('finance.labels.entry') },
      interestCents: { label: t('finance.labels.interest'), format: formatCents },
      discountCents: { label: t('finance.labels.discount'), format: formatCents },
      transferId: { label: t('finance.labels.transfer'), format: () => t('common.yes') },
    },
  }),
];
