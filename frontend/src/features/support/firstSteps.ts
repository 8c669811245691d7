import type { Module } from '@aboio/domain/access';

import type { IconName } from '@/components/ui';
import { fieldHelp } from '@/i18n/pt-BR/help/field';
import { financeHelp } from '@/i18n/pt-BR/help/finance';
import type { HelpArticle } from '@/i18n/pt-BR/help/helpArticle';
import { herdHelp } from '@/i18n/pt-BR/help/herd';
import { teamHelp } from '@/i18n/pt-BR/help/team';
import type { RouteLink } from '@/navigation/routes';

export interface FirstStep {
  /** The step is complete once this table has more rows than a new farm's. */
  tableName: 'animals' | 'lots' | 'paddocks' | 'weighings' | 'readings' | 'entries' | 'authors';
  initialRowCount?: number;
  /** Only a member who edits this module gets the step. */
  module: Module;
  icon: IconName;
  article: HelpArticle;
  /** The screen on which the step is done. */
  link: RouteLink;
}

export const FIRST_STEPS: readonly FirstStep[] = [
  {
    tableName: 'animals',
    module: 'herd',
    icon: 'cow',
    article: herdHelp.articles.register,
    link: { name: 'AnimalForm', params: undefined },
  },
  {
    tableName: 'lots',
    module: 'herd',
    icon: 'layers-outline',
    article: herdHelp.articles.lots,
    link: { name: 'LotForm', params: undefined },
  },
  {
    tableName: 'paddocks',
    module: 'herd',
    icon: 'fence',
    article: herdHelp.articles.paddocks,
    link: { name: 'PaddockForm', params: undefined },
  },
  {
    tableName: 'weighings',
    module: 'field',
    icon: 'scale',
    article: fieldHelp.articles.weigh,
    link: { name: 'WeighingSetup', params: undefined },
  },
  {
    tableName: 'readings',
    module: 'field',
    icon: 'grass',
    article: fieldHelp.articles.reading,
    link: { name: 'ReadingForm', params: {} },
  },
  {
    tableName: 'entries',
    module: 'finance',
    icon: 'wallet-outline',
    article: financeHelp.articles.entry,
    link: { name: 'NewEntry', params: { kind: 'payable' } },
  },
  {
    tableName: 'authors',
    initialRowCount: 1,
    module: 'members',
    icon: 'people-outline',
    article: teamHelp.articles.invite,
    link: { name: 'NewInvite', params: undefined },
  },
];
