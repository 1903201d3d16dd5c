import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/hooks/use-account";
import { useSessionStore } from "@/hooks/use-session";
import { useUnsyncedCount } from "@/hooks/use-unsynced-count";
import { signOut } from "@/lib/account/sign-out";

import { ConfirmSheet } from "./confirm-sheet";

/** Confirms signing out. It starts a sync, and warns for as long as changes remain unsynced. */
export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const sessionStore = useSessionStore();
  const count = useUnsyncedCount();
  useEffect(() => sync.requestSync(), [sync]);

  return (
    <ConfirmSheet
      title={t("settings.signOut.title")}
      message={count > 0 ? t("settings.signOut.warning", { count }) : t("settings.signOut.message")}
      confirmLabel={t(count > 0 ? "settings.signOut.actionWithWarning" : "settings.signOut.action")}
      isDestructive={count > 0}
      onConfirm={() => signOut(sessionStore)}
      onClose={onClose}
    />
  );
}
