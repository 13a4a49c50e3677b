import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Toast } from '../components/Toast';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { announceToScreenReader } from '../utils/announce';
import { getErrorMessage } from '../utils/errorMessage';

const TOAST_DURATION_MS = 4000;

interface ToastActions {
  showToast: (message: string) => void;
  showError: (error: unknown) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    announceToScreenReader(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    (): ToastActions => ({
      showToast: (message) => setToast({ message }),
      showError: (error) => setToast({ message: getErrorMessage(t, error) }),
    }),
    [t],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}

export const useToast = () => useRequiredContext(ToastContext);
