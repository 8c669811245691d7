import { countDaysBetween } from '@aboio/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { formatRelativeDate, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from '@/store';

import { formatDueDoseTitle } from '../labels';
import type { DueDose } from '../repositories/dueDoseRepository';

export function DueDoseRow({ dose }: { dose: DueDose }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const count = dose.animalIds.length;
  const dueDate = dose.schedule?.dueDate ?? today;
  const isOverdue = dueDate < today;
  const timing = isOverdue
    ? t('health.due.overdue', { count: countDaysBetween(dueDate, today) })
    : formatRelativeDate(dueDate, today);

  return (
    <ListRow
      icon={dose.schedule ? 'calendar-outline' : 'shield-checkmark-outline'}
      iconTone={isOverdue ? 'error' : 'warning'}
      title={formatDueDoseTitle(dose)}
      subtitle={
        dose.schedule
          ? joinDetails(t('herd.animalCount', { count }), timing)
          : t('health.due.unvaccinated', { count })
      }
      onPress={() => navigation.navigate('DueDose', { doseKey: dose.key })}
    />
  );
}
