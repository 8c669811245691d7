import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconTile,
  type PressHandler,
  Screen,
  ScrollBody,
  StateView,
  TitleHeader,
} from '@/components/ui';
import { SupportContacts } from '@/features/auth/components/SupportContacts';
import { type AppError, translateError } from '@/i18n';
import { restoreSession, useAppDispatch } from '@/store';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: PressHandler;
}

function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleHeader title={t('common.appName')} />
      <ScrollBody>
        <StateView
          picture={<IconTile icon="alert-circle-outline" tone="error" size={72} />}
          title={title}
          message={message}
        >
          <Button icon="refresh" label={t('common.actions.retry')} onPress={onRetry} />
        </StateView>
        <SupportContacts title={t('support.title')} />
      </ScrollBody>
    </Screen>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('common.states.crashTitle')}
      message={t('common.states.crashMessage')}
      onRetry={resetErrorBoundary}
    />
  );
}

export function DatabaseFailureScreen({ error }: { error: AppError }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <FailureScreen
      title={t('common.states.databaseFailureTitle')}
      message={
        error.code === 'unexpected'
          ? t('common.states.databaseFailureMessage')
          : translateError(error)
      }
      onRetry={() => dispatch(restoreSession())}
    />
  );
}
