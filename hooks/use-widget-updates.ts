import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { watchQuery } from "@/lib/database/watch-query";
import { loadWidgetTimeline } from "@/lib/widget/load-widget-timeline";

import { useAccount, useStudyScope, useUser } from "./use-account";
import { useServices } from "./use-services";

/** Keeps the widget in step with the words, the chosen collection and the entitlement. */
export function useWidgetUpdates() {
  const { t } = useTranslation();
  const { lifecycle, widget } = useServices();
  const { database } = useAccount();
  const { widgetCollectionId } = useUser();
  const scope = useStudyScope();

  useEffect(
    () =>
      watchQuery({
        database,
        lifecycle,
        readData: () => loadWidgetTimeline(t, database, scope, widgetCollectionId),
        onData: (timeline) => widget.setTimeline(timeline),
      }),
    [t, lifecycle, widget, database, widgetCollectionId, scope],
  );
}
