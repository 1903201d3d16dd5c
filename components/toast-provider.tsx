import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ComponentProps,
  type PropsWithChildren,
} from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ToastContext, type ToastActions } from "@/hooks/use-toast";
import { formatError } from "@/lib/api/api-error";
import { TRANSITION_DURATION_MS } from "@/theme.config";

import { FadeInView } from "./ui/fade-in-view";
import { Notice } from "./ui/notice";

const TOAST_DURATION_MS = 4000;

interface Toast {
  notice: ComponentProps<typeof Notice>;
  /** Does nothing after a later toast has replaced this one. */
  dismiss: () => void;
}

const CurrentToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [toast, setToast] = useState<Toast | null>(null);

  const actions = useMemo<ToastActions>(() => {
    const showToast = (notice: Toast["notice"]) =>
      setToast({ notice, dismiss: () => setToast((current) => (current?.notice === notice ? null : current)) });
    return {
      showSuccess: (message) => showToast({ message, hue: "success", icon: "checkmark-circle" }),
      showInfo: (message) => showToast({ message, hue: "primary", icon: "information-circle" }),
      showError: (error) => showToast({ message: formatError(t, error) }),
    };
  }, [t]);

  return (
    <ToastContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastContext>
  );
}

/** Shows the toast in the layout of the focused screen, so that it covers no control. */
export function ToastOutlet() {
  const toast = useContext(CurrentToastContext);

  useEffect(() => {
    if (!toast) return;
    let hasAppeared = false;
    const appearanceTimer = setTimeout(() => (hasAppeared = true), TRANSITION_DURATION_MS);
    const dismissalTimer = setTimeout(toast.dismiss, TOAST_DURATION_MS);
    return () => {
      clearTimeout(appearanceTimer);
      clearTimeout(dismissalTimer);
      // A toast leaves with its screen. That of an action which also navigates appears on the next screen instead.
      if (hasAppeared) toast.dismiss();
    };
  }, [toast]);

  if (!toast) return null;
  return (
    <FadeInView>
      <View className="px-4 py-2">
        <Notice {...toast.notice} />
      </View>
    </FadeInView>
  );
}
