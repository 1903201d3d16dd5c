import { useMutation, useQuery } from "@tanstack/react-query";
import { upperFirst } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { ErrorNotice } from "@/components/error-notice";
import { QueryContent } from "@/components/query-content";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { ListCard } from "@/components/ui/list-card";
import { PictureTile, type PictureName } from "@/components/ui/picture";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { getBody } from "@/lib/api/api-client";
import type { Fact, FactKind } from "@/lib/api/schema.gen";
import type { Hue } from "@/theme.config";

import { SettingsRow } from "./settings-row";

const stylesByKind: Record<FactKind, { picture: PictureName; hue: Hue }> = {
  job: { picture: "briefcase", hue: "secondary" },
  pet: { picture: "dog-face", hue: "success" },
  hobby: { picture: "artist-palette", hue: "pink" },
  usual_order: { picture: "hot-beverage", hue: "warning" },
};

/** Shows and erases the facts that the tutor remembers between calls. */
export function MemoryRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow icon="bookmark" hue="pink" title={t("call.memory.title")} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <MemorySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function MemorySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { api, userId } = useAccount();
  const query = useQuery({ queryKey: ["facts", userId], queryFn: () => getBody(api.GET("/me/facts")) });
  const deletion = useMutation({
    mutationFn: (kind: FactKind | undefined) => api.DELETE("/me/facts", { params: { query: { kind } } }),
    onSuccess: () => query.refetch(),
  });

  return (
    <Sheet title={t("call.memory.title")} onClose={onClose}>
      <QueryContent query={query} skeletonHeights={[44, 130, 52]}>
        {({ facts }) =>
          facts.length === 0 ? (
            <EmptyState title={t("call.memory.emptyTitle")} message={t("call.memory.emptyMessage")} />
          ) : (
            <>
              <AppText color="muted">{t("call.memory.note")}</AppText>
              <ListCard>
                {facts.map((fact) => (
                  <FactRow key={fact.kind} fact={fact} onDelete={() => deletion.mutate(fact.kind)} />
                ))}
              </ListCard>
              <ErrorNotice error={deletion.error} />
              <Button
                label={t("call.memory.forgetAll")}
                variant="destructive"
                isLoading={deletion.isPending}
                onPress={() => deletion.mutate(undefined)}
              />
            </>
          )
        }
      </QueryContent>
    </Sheet>
  );
}

function FactRow({ fact: { kind, value }, onDelete }: { fact: Fact; onDelete: () => void }) {
  const { t } = useTranslation();
  const text = value[useInterfaceLang()];
  const { picture, hue } = stylesByKind[kind];
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <PictureTile name={picture} hue={hue} size={44} />
      <View accessible className="flex-1">
        <AppText variant="caption" color="muted">
          {t(`call.memory.kinds.${kind}`)}
        </AppText>
        <AppText variant="strong">{upperFirst(text)}</AppText>
      </View>
      <IconButton
        accessibilityLabel={t("call.memory.forget", { text })}
        icon="trash-outline"
        iconSize={20}
        color="error"
        className="-mr-2"
        onPress={onDelete}
      />
    </View>
  );
}
