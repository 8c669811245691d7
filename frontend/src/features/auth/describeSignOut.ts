import { t } from '@/i18n';
import type { SessionSnapshot } from '@/session/sessionSnapshot';

function describeLocalData({ unsentCounts, draftCount }: SessionSnapshot): string {
  const unsentCount = unsentCounts.pendingCount + unsentCounts.failedCount;
  if (unsentCount > 0) {
    return t('auth.signOut.unsentMessage', { count: unsentCount });
  }
  if (draftCount > 0) {
    return t('auth.signOut.draftMessage', { count: draftCount });
  }
  return t('auth.signOut.message');
}

/** Says what a sign-out does to the local data, and whether the next sign-in would be refused. */
export function describeSignOut(snapshot: SessionSnapshot): string {
  const isCovered =
    snapshot.account.subscription.active ||
    snapshot.farms.some((farm) => farm.access.level === 'full');
  const message = describeLocalData(snapshot);
  return isCovered ? message : `${message} ${t('auth.signOut.uncoveredWarning')}`;
}
