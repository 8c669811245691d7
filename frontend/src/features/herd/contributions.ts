import type { Permissions } from '@aboio/domain/access';
import type { CalendarDate, Instant } from '@aboio/domain/calendar';
import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui';
import type { FarmScope } from '@/database/context';
import type { RouteLink } from '@/navigation/routes';
import type { Tone } from '@/theme';

import type { AnimalSummary } from './repositories/animalRepository';

/** A segment of the Rebanho tab. Its component fills the screen below the header. */
export interface HerdSection {
  key: string;
  label: string;
  /** The animal list has order 0. */
  order: number;
  component: ComponentType;
}

/** Redux holds these, so every value is serializable. */
export interface TimelineEntry {
  id: string;
  date: CalendarDate;
  /** Orders the entries of one date. */
  recordedAt: Instant;
  title: string;
  /** Shown after the date. */
  detail?: string;
  icon: IconName;
  tone?: Tone;
  link?: RouteLink;
}

export interface AnimalTimelineSource {
  /** The label of its filter chip. Sources with the same label share one chip. */
  label: string;
  /** Weighings have order 0 and movements 10. */
  order: number;
  /** The tables that `listEntries` reads. */
  tableNames: readonly string[];
  isAllowed?: (permissions: Permissions) => boolean;
  /** `animalId` is a survivor, so the records of its merged duplicates belong in the result. */
  listEntries: (scope: FarmScope, args: { animalId: string }) => Promise<TimelineEntry[]>;
}

export interface AnimalProps {
  animal: AnimalSummary;
}

/** An action that writes. It is hidden while the subscription is read-only. */
export interface HerdAction<Target> {
  label: string;
  icon: IconName;
  isAllowed: (permissions: Permissions, target: Target) => boolean;
  getLink: (target: Target) => RouteLink;
}

declare module '@/registry/feature' {
  interface Contributions {
    herdSections: HerdSection;
    animalTimelineSources: AnimalTimelineSource;
    /** Shown between the weight chart and the timeline. The component may render nothing. */
    animalDetailSections: { order: number; component: ComponentType<AnimalProps> };
    /** Marks an animal in its detail and at the chute. It renders nothing for most animals. */
    animalNotices: ComponentType<AnimalProps>;
    /** Listed in the menu of the animal detail. */
    animalActions: HerdAction<AnimalSummary>;
    /** Offered for the ids of the animals selected in the list. */
    selectionActions: HerdAction<string[]>;
  }
}
