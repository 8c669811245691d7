import { createContext } from 'react';

import type { Account } from '@/session/AccountStore';
import type { SessionFarm } from '@/session/sessionSnapshot';

// Contexts, not selectors: a screen never sees null between a sign-out and its own unmounting.

export const AccountContext = createContext<Account | null>(null);
export const ActiveFarmContext = createContext<SessionFarm | null>(null);
