import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { Easing, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSinglePress } from "@/hooks/use-single-press";
import { TRANSITION_DURATION_MS } from "@/theme.config";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { ThemeScope } from "./theme-scope";

const animationConfig = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/**
 * A modal bottom sheet that is open while it is mounted. iOS presents one modal at a time, so mount at most one, and
 * show a next step by changing `title` and `children`.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const handleScrimPress = useSinglePress(() => onClose());
  // The Modal confines a screen reader to the sheet, and receives Android's back button.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      accessibilityLabel={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <ThemeScope>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <View className="flex-1">
              <Pressable aria-hidden focusable={false} onPress={handleScrimPress} className="absolute inset-0" />
              <DraggablePanel title={title} onClose={onClose}>
                {children}
              </DraggablePanel>
            </View>
          </KeyboardAvoidingView>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

function DraggablePanel({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // onClose can return to an earlier step instead of unmounting the sheet. A new key then opens it again.
  const [dismissalCount, setDismissalCount] = useState(0);

  function handleDismissal() {
    setDismissalCount(dismissalCount + 1);
    onClose();
  }

  return (
    <BottomSheet
      key={dismissalCount}
      enablePanDownToClose
      overDragResistanceFactor={0}
      topInset={insets.top + 24}
      animationConfigs={animationConfig}
      backdropComponent={Scrim}
      backgroundComponent={Background}
      handleComponent={Handle}
      // The defaults merge the content into one element with an English label.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onClose={handleDismissal}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} stickyHeaderIndices={[0]}>
        <View>
          <View className="mx-px flex-row items-center gap-2 bg-background pl-5 pr-2">
            <AppText role="heading" variant="subheading" className="flex-1">
              {title}
            </AppText>
            <IconButton accessibilityLabel={t("common.close")} icon="close" color="muted" onPress={onClose} />
          </View>
        </View>
        <View className="gap-3 px-5 pt-2" style={{ paddingBottom: insets.bottom + 16 }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Scrim({ animatedIndex, style }: BottomSheetBackdropProps) {
  // animatedIndex runs from -1 (closed) to 0 (open).
  const opacityStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[style, { pointerEvents: "none" }, opacityStyle]}>
      <View className="flex-1 bg-scrim" />
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-sheet border border-b-0 border-border bg-background" />;
}

function Handle() {
  return <View className="mb-1.5 mt-2 h-1 w-9 self-center rounded-full bg-input-border" />;
}
