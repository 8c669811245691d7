import type { CalendarDate } from '@aboio/domain/calendar';
import { getReleaseDate } from '@aboio/domain/health';
import { uniq } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import type { MovementWarning } from '@/features/movements/contributions';
import type { MovementDraft } from '@/features/movements/movementDraft';
import { formatDate, t } from '@/i18n';

import { listAnimalWithdrawals } from '../repositories/withdrawalRepository';

// The confirmation dialog does not scroll.
const MAX_LISTED_DATE_COUNT = 3;
const MAX_TAGS_PER_DATE = 6;

function formatRelease(releaseDate: CalendarDate, tags: string[]): string {
  const listedTags = tags.slice(0, MAX_TAGS_PER_DATE);
  return t('health.saleWarning.release', {
    count: tags.length,
    date: formatDate(releaseDate),
    tags: t('herd.selection.tagPreview', {
      tags: listedTags.join(', '),
      count: tags.length - listedTags.length,
    }),
  });
}

export async function findSaleWarning(
  scope: FarmScope,
  draft: MovementDraft,
): Promise<MovementWarning | null> {
  if (draft.reason !== 'sale') {
    return null;
  }
  const releases = (await listAnimalWithdrawals(scope, draft)).flatMap(({ tag, meatEndDate }) =>
    meatEndDate === null ? [] : { tag, date: getReleaseDate(meatEndDate) },
  );
  if (releases.length === 0) {
    return null;
  }
  const dates = uniq(releases.map(({ date }) => date)).sort();
  const listedDates = dates.slice(0, MAX_LISTED_DATE_COUNT);
  const lines = listedDates.map((date) =>
    formatRelease(
      date,
      releases.filter((release) => release.date === date).map(({ tag }) => tag),
    ),
  );
  const unlistedCount = releases.filter(({ date }) => !listedDates.includes(date)).length;
  if (unlistedCount > 0) {
    lines.push(
      t('health.saleWarning.unlisted', { count: unlistedCount, date: formatDate(dates.at(-1)) }),
    );
  }
  return {
    title: t('health.withdrawal.count', { count: releases.length }),
    message: [t('health.saleWarning.message'), ...lines].join('\n'),
  };
}
