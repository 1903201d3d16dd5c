import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./app-text";
import { FadeInView } from "./fade-in-view";
import { IconButton } from "./icon-button";
import { ThemeScope } from "./theme-scope";

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A modal bottom sheet that is open while it is mounted. iOS shows one modal at a time, so mount at most one. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      accessibilityLabel={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: "flex-end", paddingTop: insets.top + 24 }}
        >
          <FadeInView riseDistance={80} style={{ flexShrink: 1 }}>
            <View
              onAccessibilityEscape={onClose}
              className="shrink rounded-t-sheet border border-b-0 border-border bg-background"
            >
              <View className="flex-row items-center gap-2 pl-5 pr-2 pt-3">
                <AppText role="heading" variant="subheading" className="flex-1">
                  {title}
                </AppText>
                <IconButton accessibilityLabel={t("common.close")} icon="close" color="muted" onPress={onClose} />
              </View>
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                <View className="gap-3 px-5 pt-2" style={{ paddingBottom: insets.bottom + 16 }}>
                  {children}
                </View>
              </ScrollView>
            </View>
          </FadeInView>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
