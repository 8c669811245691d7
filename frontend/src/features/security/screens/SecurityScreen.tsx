import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionLabel,
  SwitchRow,
  useToast,
} from '@/components/ui';
import { translateError } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { usePlatformServices } from '@/platform/PlatformContext';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectLockState } from '@/store/sessionSlice';

import { LOCK_TIMEOUT_MINUTES } from '../lockTimeout';
import { useGetBiometricsAvailabilityQuery } from '../store/securityApi';
import { disableLock } from '../store/securityThunks';

const PROTECTIONS = [
  { name: 'database', icon: 'shield-checkmark-outline' },
  { name: 'transport', icon: 'cloud-done-outline' },
  { name: 'backup', icon: 'phone-portrait-outline' },
] as const;

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showToast, showError } = useToast();
  const { lifecycle, systemLinks } = usePlatformServices();
  const isLockEnabled = useAppSelector(selectLockState) !== 'disabled';
  const {
    data: availability,
    error,
    refetch,
  } = useGetBiometricsAvailabilityQuery(undefined, { refetchOnMountOrArgChange: true });

  // The user may return from the system settings with a newly enrolled fingerprint.
  useEffect(() => lifecycle.subscribe(() => void refetch()), [lifecycle, refetch]);

  function toggleLock(): void {
    if (isLockEnabled) {
      dispatch(disableLock()).then(
        () => showToast({ message: t('security.biometrics.disabled') }),
        showError,
      );
    } else {
      navigation.navigate('EnableLock');
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('security.title')} />
      <ScrollBody>
        {error && (
          <Notice
            tone="error"
            message={translateError(error)}
            action={{ label: t('common.actions.retry'), onPress: refetch }}
          />
        )}
        {availability && availability !== 'available' && (
          <Notice
            tone="warning"
            message={t(`security.biometrics.${availability}`)}
            action={{ label: t('common.actions.openSettings'), onPress: systemLinks.openSettings }}
          />
        )}
        <SectionLabel title={t('security.access')} />
        <RowGroup>
          <SwitchRow
            icon="finger-print"
            label={t('security.biometrics.label')}
            hint={t('security.biometrics.hint', { minuteCount: LOCK_TIMEOUT_MINUTES })}
            value={isLockEnabled}
            isDisabled={!isLockEnabled && availability !== 'available'}
            onChange={toggleLock}
          />
          <ListRow
            icon="key-outline"
            title={t('security.password.change')}
            subtitle={t('security.password.hint')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </RowGroup>
        <SectionLabel title={t('security.protection.title')} />
        <RowGroup>
          {PROTECTIONS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              iconTone="neutral"
              title={t(`security.protection.${name}`)}
              subtitle={t(`security.protection.${name}Hint`)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
