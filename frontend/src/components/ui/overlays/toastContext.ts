import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  /** Adds "Desfazer". If it returns a promise that rejects, the error is shown. */
  onUndo?: () => unknown;
}

export interface Toaster {
  /** Replaces the toast that is showing. */
  showToast: (options: ToastOptions) => void;
  showError: (error: unknown) => void;
  hideToast: () => void;
}

export const ToastContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  return useRequiredContext(ToastContext, 'ToastContext');
}
