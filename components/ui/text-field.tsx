import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useColors } from "@/hooks/use-colors";
import { mergeClasses } from "@/lib/theme/merge-classes";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

/** The character count appears when the text reaches this fraction of its limit. */
const CHARACTER_COUNT_THRESHOLD = 0.75;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for assistive technology only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Shows a character count near the limit. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  characterLimit,
  icon,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const description = error ?? hint;
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <View aria-hidden className="flex-row justify-between gap-2">
          <AppText variant="captionStrong" className="shrink">
            {label}
          </AppText>
          {characterLimit ? <CharacterCount text={inputProps.value ?? ""} limit={characterLimit} /> : null}
        </View>
      )}
      <View
        className={mergeClasses(
          "flex-row items-center gap-2 rounded-control border border-input-border bg-surface px-3.5",
          trailing != null && "pr-1",
          isFocused && "border-primary",
          error && "border-error",
        )}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={description}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          selectionColor={colors["primary-vivid"]}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClasses("min-h-[50px] min-w-0 flex-1 py-3 font-inter text-[16px] text-foreground", className)}
          {...inputProps}
        />
        {trailing}
      </View>
      {description ? (
        <AppText variant="caption" color={error ? "error" : "muted"}>
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

function CharacterCount({ text, limit }: { text: string; limit: number }) {
  const count = [...text].length;
  if (count < limit * CHARACTER_COUNT_THRESHOLD) return null;
  return (
    <AppText variant="caption" color={count > limit ? "error" : "muted"}>
      {count} / {limit}
    </AppText>
  );
}
