import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "@/components/error-notice";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useAccount, useStudyScope } from "@/hooks/use-account";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { getCollectionTitle, type Collection } from "@/lib/words/collection";
import { setEnrollment } from "@/lib/words/collection-mutations";

export function BuiltinCollectionSheet({ collection, onClose }: { collection: Collection; onClose: () => void }) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const scope = useStudyScope();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const unenrollment = useMutation({
    mutationFn: () => setEnrollment(database, scope, collection.id, false),
    onSuccess: onClose,
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <ErrorNotice error={unenrollment.error} />
      <ListCard>
        <ListRow
          title={t("collections.unenroll")}
          subtitle={t("collections.unenrollHint")}
          leading={<IconTile icon="pause" hue="warning" size={36} />}
          trailing={null}
          onPress={() => unenrollment.mutate()}
        />
      </ListCard>
    </Sheet>
  );
}
