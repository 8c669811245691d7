import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  ListSkeleton,
  Notice,
  QueryErrorView,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  StatusPill,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm } from '@/store';

import { FirstStepsCard } from '../components/FirstStepsCard';
import { useFirstSteps } from '../hooks/useFirstSteps';

function FirstStepList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWritable = useActiveFarm().access.level === 'full';
  const { steps, error, refetch } = useFirstSteps();

  if (error) return <QueryErrorView error={error} onRetry={refetch} />;
  if (!steps) return <ListSkeleton />;
  return (
    <ScrollBody>
      <FirstStepsCard steps={steps} />
      {steps.every((step) => step.isDone) && (
        <Notice tone="success" message={t('support.firstSteps.completed')} />
      )}
      <RowGroup>
        {steps.map(({ tableName, icon, isDone, article, link }) => (
          <ListRow
            key={tableName}
            icon={icon}
            iconTone={isDone ? 'success' : 'neutral'}
            title={t(`support.firstSteps.steps.${tableName}.title`)}
            subtitle={t(`support.firstSteps.steps.${tableName}.hint`)}
            trailing={
              isDone ? (
                <StatusPill tone="success" icon="checkmark" label={t('support.firstSteps.done')} />
              ) : undefined
            }
            onPress={() =>
              navigation.navigate('HelpArticle', { article, link: isWritable ? link : undefined })
            }
          />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}

export function FirstStepsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('support.firstSteps.title')} />
      <FirstStepList />
    </Screen>
  );
}
