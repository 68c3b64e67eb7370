import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';

import { useAnnouncement } from '@app/hooks/useAnnouncement';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Passing `undefined` hides the current toast. */
type ShowToast = Dispatch<SetStateAction<Toast | undefined>>;

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

// Two contexts, so that a component that only shows toasts does not re-render.
export const CurrentToastContext = createContext<Toast | undefined>(undefined);
const ShowToastContext = createContext<ShowToast | undefined>(undefined);

export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) {
    throw new Error('useToast requires an enclosing ToastProvider');
  }
  return showToast;
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<Toast>();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
