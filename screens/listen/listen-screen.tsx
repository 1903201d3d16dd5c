import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { Button } from "@/components/ui/button";
import { useAccount, useEntitlement, useUser } from "@/hooks/use-account";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useServices } from "@/hooks/use-services";
import { prepareListen } from "@/lib/listen/prepare-listen";
import { getCollectionTitle } from "@/lib/words/collection";
import { getCollection } from "@/lib/words/collection-queries";
import type { ScreenProps } from "@/navigation/routes";

import { ListenSessionView } from "./listen-session-view";

const SKELETON_HEIGHTS = [290, 110, 44, 120];

export function ListenScreen({ navigation, route }: ScreenProps<"Listen">) {
  const { t } = useTranslation();
  const { collectionId } = route.params;
  const { isSubscribed } = useEntitlement();
  const interfaceLang = useInterfaceLang();
  const query = useDatabaseQuery(["collection", collectionId], (database, scope) =>
    getCollection(database, scope, collectionId),
  );
  const title = query.data ? getCollectionTitle(query.data, interfaceLang) : t("listen.title");

  return (
    <ScreenContainer isAlwaysDark header={<ScreenHeader title={title} exitKind="dismiss" />} contentClassName="px-5">
      {isSubscribed ? (
        <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {(collection) =>
            collection ? (
              <ListenContent
                collectionId={collection.id}
                collectionTitle={title}
                onAddWord={() => navigation.replace("WordEditor", { collectionId })}
              />
            ) : (
              <EmptyState expression="concerned" title={t("errors.not_found")} />
            )
          }
        </QueryContent>
      ) : (
        <EmptyState title={t("listen.lockedTitle")} message={t("listen.lockedMessage")}>
          <Button label={t("listen.seePlans")} onPress={() => navigation.navigate("Paywall")} />
        </EmptyState>
      )}
    </ScreenContainer>
  );
}

interface ListenContentProps {
  collectionId: string;
  collectionTitle: string;
  onAddWord: () => void;
}

function ListenContent({ collectionId, collectionTitle, onAddWord }: ListenContentProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const services = useServices();
  const { nativeLang } = useUser();
  const query = useQuery({
    queryKey: ["listenSession", account.userId, collectionId],
    queryFn: () => prepareListen(account, services, { collectionId, collectionTitle, nativeLang }),
    staleTime: Infinity,
  });

  return (
    <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {(preparation) => {
        if (preparation.status === "ready") {
          return <ListenSessionView session={preparation.session} collectionId={collectionId} />;
        }
        return preparation.status === "empty" ? (
          <EmptyState title={t("listen.emptyTitle")} message={t("listen.emptyMessage")}>
            <Button label={t("listen.addWord")} icon="add" onPress={onAddWord} />
          </EmptyState>
        ) : (
          <EmptyState expression="concerned" title={t("listen.offlineTitle")} message={t("listen.offlineMessage")}>
            <Button label={t("common.retry")} icon="refresh" onPress={() => void query.refetch()} />
          </EmptyState>
        );
      }}
    </QueryContent>
  );
}
