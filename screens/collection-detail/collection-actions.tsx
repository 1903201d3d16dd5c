import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DownloadButton } from "@/components/download/download-button";
import { DownloadNotice } from "@/components/download/download-notice";
import { Button } from "@/components/ui/button";
import type { CollectionSummary } from "@/lib/words/collection-queries";

import { EnrollButton } from "./enroll-button";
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
    </>
  );
}
