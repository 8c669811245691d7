import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/brand/BrandMark';
import { ConfirmProvider, OverlayHost, OverlayProvider } from '@/components/ui';
import { useAppSelector } from '@/store';
import { selectLockState } from '@/store/sessionSlice';

import { useBackgroundLock } from '../hooks/useBackgroundLock';
import { UnlockScreen } from '../screens/UnlockScreen';

/**
 * Covers `children` and keeps them mounted, so a half-filled form survives the lock. The cover is
 * already there in the background, so no data shows in the moment before the app locks.
 */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const lockState = useAppSelector(selectLockState);
  const { isInBackground } = useBackgroundLock(lockState !== 'disabled');
  const isLocked = lockState === 'locked';
  const isConcealed = lockState === 'unlocked' && isInBackground;

  return (
    <View className="flex-1">
      <View collapsable={false} aria-hidden={isLocked || isConcealed} className="flex-1">
        {children}
      </View>
      {isConcealed && (
        <View className="absolute inset-0 items-center justify-center bg-brand-header">
          <BrandMark size={120} />
        </View>
      )}
      {isLocked && (
        <View collapsable={false} className="absolute inset-0">
          <OverlayProvider>
            <ConfirmProvider>
              <OverlayHost>
                <UnlockScreen />
              </OverlayHost>
            </ConfirmProvider>
          </OverlayProvider>
        </View>
      )}
    </View>
  );
}
