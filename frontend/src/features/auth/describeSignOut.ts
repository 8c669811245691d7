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

function isCovered({ account, farms }: SessionSnapshot): boolean {
  // An owned farm reports the user's subscription at each pull, sooner than the account does.
  const ownsFarm = farms.some((farm) => farm.role === 'owner');
  return (
    farms.some((farm) => farm.access.level === 'full') || (account.subscription.active && !ownsFarm)
  );
}

/** Says what a sign-out does to the local data, and whether the next sign-in would be refused. */
export function describeSignOut(snapshot: SessionSnapshot): string {
  const message = describeLocalData(snapshot);
  return isCovered(snapshot) ? message : `${message} ${t('auth.signOut.uncoveredWarning')}`;
}
