import type { TFunction } from "i18next";

import type { Database } from "@/lib/database/database";
import { listScheduledWords } from "@/lib/review/study-queue";
import type { StudyScope } from "@/lib/words/study-scope";
import type { WidgetTimeline } from "@/services/widget/widget-service";

import { findWidgetCollection } from "./widget-collections";
import { buildStatusTimeline, buildWidgetTimeline, MAX_DUE_COUNT } from "./widget-timeline";

export async function loadWidgetTimeline(
  t: TFunction,
  database: Database,
  scope: StudyScope,
  widgetCollectionId: string | null,
): Promise<WidgetTimeline> {
  const isSubscribed = scope.limits === null;
  if (!isSubscribed) return buildStatusTimeline(t, "locked", database.getDeviceTime());

  const collection = await findWidgetCollection(database, scope, widgetCollectionId);
  const words = await listScheduledWords(database, scope, { collectionId: collection?.id, limit: MAX_DUE_COUNT + 1 });
  return buildWidgetTimeline(t, words, database.getDeviceTime());
}
