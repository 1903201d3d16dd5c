import { useNavigation } from "@react-navigation/native";
import { chunk, sortBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ListCard, ListCardSegment } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { PictureTile } from "@/components/ui/picture";
import { RadioButton } from "@/components/ui/radio-button";
import { Section } from "@/components/ui/section";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFreeThemeHint } from "@/hooks/use-free-theme-hint";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { levelValues, type Level } from "@/lib/api/schema.gen";
import { listTrickyWordIds } from "@/lib/review/tricky-words";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { CollectionSummary } from "@/lib/words/collection-queries";

import { CollectionRow } from "./collection-row";
import { ThemeCard } from "./theme-card";
import { VirtualizedColumn } from "./virtualized-column";

/** The collapsed list has at most this many enrolled collections, and as many own ones. */
const COLLAPSED_GROUP_SIZE = 4;

interface CollectionCatalogProps {
  collections: CollectionSummary[];
  level: Level;
  onLevelChange: (level: Level) => void;
  onAddWord: () => void;
  onImport: () => void;
}

/** Lists the enrolled and the own collections, then a grid of the other built-in collections of `level`. */
export function CollectionCatalog({ collections, level, onLevelChange, ...shortcutProps }: CollectionCatalogProps) {
  const { t } = useTranslation();
  const freeThemeHint = useFreeThemeHint();
  const columnCount = useIsLargeText() ? 1 : 2;
  const [isExpanded, setIsExpanded] = useState(false);

  const ownCollections = collections.filter(({ isBuiltin }) => !isBuiltin);
  const enrolledCollections = collections.filter(({ isEnrolled }) => isEnrolled);
  const groups = [sortBy(enrolledCollections, ["masteredPercent"]), ownCollections];
  const isCollapsible = groups.some((group) => group.length > COLLAPSED_GROUP_SIZE);
  const listedCollections = groups.flatMap((group) => (isExpanded ? group : group.slice(0, COLLAPSED_GROUP_SIZE)));
  const rowCount = listedCollections.length + (isCollapsible ? 1 : 0);
  const themes = collections.filter((collection) => collection.level === level && !collection.isEnrolled);

  return (
    <VirtualizedColumn>
      {rowCount > 0 && <Section title={t("collections.learningSection")} />}
      {listedCollections.map((collection, index) => (
        <CollectionRow key={collection.id} collection={collection} index={index} rowCount={rowCount} />
      ))}
      {isCollapsible && (
        <ListCardSegment index={rowCount - 1} rowCount={rowCount}>
          <ListRow
            title={isExpanded ? t("collections.showFewer") : t("collections.showAll", { total: groups.flat().length })}
            titleColor="primary"
            trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="primary" />}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </ListCardSegment>
      )}
      <Shortcuts hasOwnCollection={ownCollections.length > 0} {...shortcutProps} />
      <View className="pb-1 pt-3">
        <Section
          title={t(enrolledCollections.length > 0 ? "collections.moreThemesSection" : "collections.themesSection")}
        >
          {freeThemeHint ? (
            <AppText variant="caption" color="muted" className="-mt-1 mb-2.5">
              {freeThemeHint}
            </AppText>
          ) : null}
          <LevelPicker value={level} onChange={onLevelChange} />
        </Section>
      </View>
      {chunk(themes, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} className="-mx-[5px] flex-row">
          {row.map((theme) => (
            <View key={theme.id} className="p-[5px]" style={{ width: `${100 / columnCount}%` }}>
              <ThemeCard collection={theme} />
            </View>
          ))}
        </View>
      ))}
      {themes.length === 0 && (
        <EmptyState title={t("collections.noThemesTitle", { level })} message={t("collections.noThemesMessage")} />
      )}
    </VirtualizedColumn>
  );
}

interface ShortcutsProps extends Pick<CollectionCatalogProps, "onAddWord" | "onImport"> {
  hasOwnCollection: boolean;
}

/** Links to the tricky words if there are any, and to the word editor and Import until there is an own collection. */
function Shortcuts({ hasOwnCollection, onAddWord, onImport }: ShortcutsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trickyWordCount = useDatabaseQuery(["trickyWordIds"], listTrickyWordIds).data?.length ?? 0;

  if (trickyWordCount === 0 && hasOwnCollection) return null;
  return (
    <View className="pt-2.5">
      <ListCard>
        {trickyWordCount > 0 && (
          <ListRow
            title={t("study.tricky.title")}
            subtitle={t("collections.trickyHint", { count: trickyWordCount })}
            leading={<PictureTile name="puzzle-piece" hue="success" />}
            onPress={() => navigation.navigate("TrickyWords")}
          />
        )}
        {!hasOwnCollection && (
          <ListRow
            title={t("collections.addOwnWord")}
            subtitle={t("collections.addOwnWordHint")}
            leading={<PictureTile name="pencil" hue="pink" />}
            onPress={onAddWord}
          />
        )}
        {!hasOwnCollection && (
          <ListRow
            title={t("importWords.title")}
            subtitle={t("collections.importHint")}
            leading={<PictureTile name="books" />}
            onPress={onImport}
          />
        )}
      </ListCard>
    </View>
  );
}

function LevelPicker({ value, onChange }: { value: Level; onChange: (level: Level) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" accessibilityLabel={t("collections.levelPicker")} className="flex-row flex-wrap gap-1">
      {levelValues.map((level) => (
        <RadioButton
          key={level}
          isSelected={level === value}
          accessibilityLabel={level}
          onSelect={() => onChange(level)}
          className={mergeClasses(
            "grow items-center justify-center rounded-full border px-2",
            level === value ? "border-primary-fill bg-primary-fill" : "border-border bg-surface",
          )}
        >
          <AppText variant="bodyStrong" color={level === value ? "on-fill" : "foreground"}>
            {level}
          </AppText>
        </RadioButton>
      ))}
    </View>
  );
}
