import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { Button } from '../buttons/Button';
import { Text } from '../content/Text';
import { BottomSheet } from './BottomSheet';

interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** The returned function resolves to false when the user cancels or dismisses the dialog. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

/** Shows concurrent requests one at a time, oldest first. */
export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [[request], setRequests] = useState<ConfirmRequest[]>([]);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => setRequests((requests) => [...requests, { ...options, resolve }])),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    setRequests((requests) => requests.filter((queuedRequest) => queuedRequest !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <BottomSheet
          isOpen
          title={request.title}
          onClose={() => resolveRequest(false)}
          footer={
            <>
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel ?? t('common.actions.confirm')}
                onPress={() => resolveRequest(true)}
              />
              <Button
                variant="outline"
                label={request.cancelLabel ?? t('common.actions.cancel')}
                onPress={() => resolveRequest(false)}
              />
            </>
          }
        >
          <Text color="secondary">{request.message}</Text>
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}
