import type { Module } from '@aboio/domain/access';

import type { IconName } from '@/components/ui';

export interface HelpArticle {
  title: string;
  icon: IconName;
  /** Other words that a user may search by. */
  keywords: string;
  /** The name of a button, tab or field goes between asterisks, and is shown in bold. */
  steps: readonly string[];
  tip: string;
}

export interface HelpSection {
  title: string;
  /** The permission that shows the section. */
  module?: Module;
  articles: Record<string, HelpArticle>;
}
