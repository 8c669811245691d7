import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  ListRow,
  Notice,
  QueryScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionLabel,
  SwitchRow,
  Text,
  useToast,
} from '@/components/ui';
import { formatDayMonth } from '@/i18n';
import { usePlatformServices } from '@/platform/PlatformContext';

import {
  ADVANCE_DAY_COUNTS,
  REMINDER_HOUR,
  type ReminderSettings,
} from '../services/reminderSettings';
import type { ReminderStatus } from '../services/scheduleReminders';
import { useChangeReminderSettingsMutation, useRefreshRemindersQuery } from '../store/remindersApi';

interface ReminderOptionsProps {
  status: ReminderStatus;
  onChange: (settings: ReminderSettings) => void;
}

function ReminderOptions({ status, onChange }: ReminderOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = usePlatformServices();
  const { settings, hasPermission, nextReminder } = status;

  if (!hasPermission) {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title={t('reminders.deniedTitle')}
        message={t('reminders.deniedMessage')}
        action={{ label: t('common.actions.openSettings'), onPress: systemLinks.openSettings }}
      />
    );
  }
  return (
    <>
      <SectionLabel title={t('reminders.when')} />
      <ChipRow>
        {ADVANCE_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t('reminders.advance', { count })}
            isSelected={count === settings.advanceDayCount}
            onPress={() => onChange({ ...settings, advanceDayCount: count })}
          />
        ))}
      </ChipRow>
      <SectionLabel title={t('reminders.preview')} />
      {nextReminder ? (
        <RowGroup>
          <ListRow
            icon="alarm-outline"
            title={nextReminder.title}
            subtitle={nextReminder.body}
            trailing={
              <Text variant="label" color="secondary">
                {formatDayMonth(nextReminder.date)}
              </Text>
            }
          />
        </RowGroup>
      ) : (
        <Text variant="helper" color="secondary">
          {t('reminders.noneDue')}
        </Text>
      )}
    </>
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const query = useRefreshRemindersQuery();
  const [changeSettings] = useChangeReminderSettingsMutation();

  function saveSettings(settings: ReminderSettings): void {
    changeSettings(settings).unwrap().then(query.refetch).catch(showError);
  }

  return (
    <QueryScreen title={t('reminders.title')} query={query}>
      {(status) => (
        <Screen>
          <ScreenHeader title={t('reminders.title')} />
          <ScrollBody>
            <RowGroup>
              <SwitchRow
                icon="notifications-outline"
                label={t('reminders.switchLabel')}
                hint={t('reminders.switchHint', { hour: REMINDER_HOUR })}
                value={status.settings.isEnabled}
                onChange={(isEnabled) => saveSettings({ ...status.settings, isEnabled })}
              />
            </RowGroup>
            {status.settings.isEnabled && (
              <ReminderOptions status={status} onChange={saveSettings} />
            )}
            <Notice icon="lock-closed-outline" message={t('reminders.privacy')} />
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
