import { useEffect, useMemo, useState, type ComponentProps, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastContext, type ToastActions } from "@/hooks/use-toast";
import { getErrorKey } from "@/lib/api/api-error";

import { FadeInView } from "./ui/fade-in-view";
import { Notice } from "./ui/notice";

const TOAST_DURATION_MS = 4000;

export function ToastProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ComponentProps<typeof Notice> | null>(null);

  const actions = useMemo<ToastActions>(
    () => ({
      showSuccess: (message) => setToast({ message, hue: "success", icon: "checkmark-circle" }),
      showError: (error) => setToast({ message: t(getErrorKey(error)) }),
    }),
    [t],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <View className="absolute inset-x-4" style={{ top: insets.top + 8, pointerEvents: "none" }}>
          <FadeInView riseDistance={-16}>
            <View className="rounded-option bg-background">
              <Notice {...toast} />
            </View>
          </FadeInView>
        </View>
      )}
    </ToastContext>
  );
}
