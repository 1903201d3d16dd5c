import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { iconsByStatus } from "@/components/download/download-appearance";
import { DownloadCard } from "@/components/download/download-card";
import { useDownload } from "@/components/download/use-download";
import { useDownloadControl } from "@/components/download/use-download-control";
import { LockedWordsNotice } from "@/components/locked-words-notice";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FadeInView } from "@/components/ui/fade-in-view";
import { useAccount, useEntitlement, useStudyScope } from "@/hooks/use-account";
import { useFreeThemeHint } from "@/hooks/use-free-theme-hint";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { useToast } from "@/hooks/use-toast";
import { getCollectionTitle, type Collection } from "@/lib/words/collection";
import { setEnrollment } from "@/lib/words/collection-mutations";
import type { CollectionSummary } from "@/lib/words/collection-queries";

import { useCollectionNavigation } from "./use-collection-navigation";

const secondaryButtonProps = { variant: "outlined", size: "compact", className: "grow" } as const;

export function CollectionActions({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const { openStudy, openListen, openWordEditor, openImport } = useCollectionNavigation(collection.id);
  const { isBuiltin, isEnrolled, isLocked } = collection;
  const canStudy = !isBuiltin || (isEnrolled && !isLocked);
  const listenButtonProps = { label: t("collections.listen"), icon: "headset", onPress: openListen } as const;

  return (
    <>
      {canStudy ? (
        <View className="flex-row flex-wrap gap-2.5">
          <Button label={t("collections.study")} icon="layers" className="grow" onPress={openStudy} />
          <Button {...listenButtonProps} variant="tinted" className="grow" />
        </View>
      ) : (
        <EnrollButton collection={collection} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {!canStudy && <Button {...listenButtonProps} {...secondaryButtonProps} />}
        {!isBuiltin && (
          <>
            <Button label={t("collections.addWord")} icon="add" onPress={openWordEditor} {...secondaryButtonProps} />
            <Button
              label={t("collections.import")}
              icon="document-text-outline"
              onPress={openImport}
              {...secondaryButtonProps}
            />
          </>
        )}
        <DownloadButton collection={collection} className="grow" />
      </View>
      <DownloadNotice collection={collection} />
      {!isBuiltin && <LockedWordsNotice collectionId={collection.id} />}
    </>
  );
}

/** Enrolls in a built-in collection. A non-subscriber confirms first, because the free collection is permanent. */
function EnrollButton({ collection }: { collection: CollectionSummary }) {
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

function DownloadButton({ collection, className }: { collection: Collection; className?: string }) {
  const { t } = useTranslation();
  const { download, sheet, handlePress } = useDownloadControl(collection);
  return (
    <>
      <Button
        label={download ? t(`downloads.status.${download.status}`) : t("downloads.download")}
        icon={download ? iconsByStatus[download.status].icon : "arrow-down"}
        variant="outlined"
        size="compact"
        className={className}
        onPress={handlePress}
      />
      {sheet}
    </>
  );
}

/** Shows the collection's download until it is complete. */
function DownloadNotice({ collection }: { collection: Collection }) {
  const { download, startDownload } = useDownload(collection.id);
  if (!download || download.status === "complete") return null;
  return (
    <FadeInView>
      <DownloadCard collectionId={collection.id} download={download} onResume={startDownload} />
    </FadeInView>
  );
}
