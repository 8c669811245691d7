import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import type { SessionDetail } from '../../repositories/sessionRepository';

export function SummaryLink({ session }: { session: SessionDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="list-outline"
        title={t(
          session.lotId
            ? 'weighingSessions.chute.showMissing'
            : 'weighingSessions.chute.showSummary',
        )}
        onPress={() => navigation.navigate('WeighingSummary', { sessionId: session.id })}
      />
    </RowGroup>
  );
}
