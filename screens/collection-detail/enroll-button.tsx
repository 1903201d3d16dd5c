import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useAccount, useEntitlement, useStudyScope } from "@/hooks/use-account";
import { useFreeThemeHint } from "@/hooks/use-free-theme-hint";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { useToast } from "@/hooks/use-toast";
import { getCollectionTitle } from "@/lib/words/collection";
import { setEnrollment } from "@/lib/words/collection-mutations";
import type { CollectionSummary } from "@/lib/words/collection-queries";

/** Enrolls in a built-in collection. A non-subscriber confirms first, because the free collection is permanent. */
export function EnrollButton({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { isSubscribed, freeCollectionId } = useEntitlement();
  const scope = useStudyScope();
  const toast = useToast();
  const requireSubscription = useSubscriptionGate();
  const freeThemeHint = useFreeThemeHint();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const [isConfirming, setIsConfirming] = useState(false);
  const enrollment = useMutation({
    mutationFn: () => setEnrollment(database, scope, collection.id, true),
    onSuccess: () => toast.showSuccess(t("collections.enrolled", { title })),
    onError: toast.showError,
    onSettled: () => setIsConfirming(false),
  });

  function requestEnrollment() {
    if (collection.isLocked) requireSubscription(() => enrollment.mutate());
    else if (isSubscribed || collection.id === freeCollectionId) enrollment.mutate();
    else setIsConfirming(true);
  }

  return (
    <>
      {collection.isLocked && (
        <AppText variant="caption" color="muted">
          {freeThemeHint}
        </AppText>
      )}
      <Button
        label={t(collection.isLocked ? "collections.unlock" : "collections.enroll")}
        icon={collection.isLocked ? "lock-closed" : "add-circle"}
        onPress={requestEnrollment}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("collections.freeThemeTitle")}
          message={t("collections.freeThemeMessage", { title })}
          confirmLabel={t("collections.freeThemeConfirm")}
          cancelLabel={t("collections.freeThemeCancel")}
          isLoading={enrollment.isPending}
          onConfirm={() => enrollment.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
