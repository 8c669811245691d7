import { type ReactNode, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyView,
  ListRow,
  ListSkeleton,
  Notice,
  QueryErrorView,
  ScrollBody,
  StatusPill,
  Text,
  useToast,
} from '@/components/ui';
import { formatHectares, getErrorCode, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import type { SessionFarm } from '@/session/sessionSnapshot';
import { openFarm, signOut, useAccount, useAppDispatch, useAppSelector, useFarms } from '@/store';
import { ActiveFarmContext } from '@/store/sessionContexts';

import { useRefreshFarmsMutation } from '../store/farmsApi';

function FarmRow({ farm }: { farm: SessionFarm }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const isActive = useContext(ActiveFarmContext)?.id === farm.id;
  const isCovered = farm.access.level === 'full';

  return (
    <ListRow
      icon="barn"
      title={farm.name}
      subtitle={joinDetails(
        t('farms.location', { city: farm.city, state: farm.state }),
        formatHectares(farm.areaHa),
      )}
      trailing={
        isActive ? <StatusPill tone="success" label={t('farms.picker.current')} /> : undefined
      }
      onPress={() =>
        isActive ? navigation.goBack() : dispatch(openFarm(farm.id)).catch(showError)
      }
    >
      <Text variant="caption" color={isCovered ? 'brand' : 'warning'}>
        {joinDetails(t(`common.roles.${farm.role}`), !isCovered && t('subscription.expired'))}
      </Text>
    </ListRow>
  );
}

/** Stored farms show at once, also offline. Only the server can confirm that there are none. */
export function FarmList(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { subscription } = useAccount();
  const farms = useFarms();
  const [refreshFarms, { error, isSuccess }] = useRefreshFarmsMutation();

  const activeFarmId = useAppSelector(({ session }) =>
    session.phase === 'signedIn' ? session.activeFarmId : null,
  );
  const isActiveFarmWiped = activeFarmId !== null && !farms.some(({ id }) => id === activeFarmId);
  const removalNotice = isActiveFarmWiped ? (
    <Notice
      tone="warning"
      title={t('farms.picker.removedTitle')}
      message={t('farms.picker.removedMessage')}
    />
  ) : undefined;

  useEffect(() => void refreshFarms(), [refreshFarms]);

  // With no farm, no sync runs that would notice the end of the session.
  useEffect(() => {
    if (error && getErrorCode(error) === 'session_expired') {
      dispatch(signOut({ isExpired: true })).catch(showError);
    }
  }, [dispatch, error, showError]);

  function handleRefresh(): Promise<void> {
    return refreshFarms().unwrap();
  }

  if (farms.length > 0) {
    return (
      <CardList
        header={removalNotice}
        items={farms}
        getKey={(farm) => farm.id}
        renderItem={(farm) => <FarmRow farm={farm} />}
        onRefresh={handleRefresh}
      />
    );
  }
  if (error) return <QueryErrorView error={error} onRetry={refreshFarms} />;
  if (!isSuccess) return <ListSkeleton rowCount={2} />;

  const textKey = subscription.active ? 'empty' : 'noMembership';
  return (
    <ScrollBody onRefresh={handleRefresh}>
      {removalNotice}
      <EmptyView
        title={t(`farms.picker.${textKey}Title`)}
        message={t(`farms.picker.${textKey}Message`)}
      />
    </ScrollBody>
  );
}
