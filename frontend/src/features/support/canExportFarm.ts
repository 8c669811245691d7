import { canView, type Permissions } from '@aboio/domain/access';

/** Every phone stores the herd in order to record work. Taking it out of the app is reporting. */
export function canExportFarm(permissions: Permissions): boolean {
  return canView(permissions, 'reports');
}
