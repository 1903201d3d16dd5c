import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useContext, type PropsWithChildren, type ReactNode, type Ref } from "react";
import { View, type ScrollView, type ScrollViewProps } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClasses } from "@/lib/theme/merge-classes";

import { ToastOutlet } from "./toast-provider";
import { DividedScrollView } from "./ui/divided-scroll-view";
import { Gradient } from "./ui/gradient";
import { ThemeScope } from "./ui/theme-scope";

interface ScreenContainerProps extends PropsWithChildren {
  header?: ReactNode;
  /** Holds the main actions. It stays above the keyboard. */
  footer?: ReactNode;
  /** Uses the dark gradient in both color schemes. */
  isAlwaysDark?: boolean;
  /** Set to false when a child scrolls. The content then has the screen's height, no padding and no clipping. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps["refreshControl"];
  contentClassName?: string;
  scrollViewRef?: Ref<ScrollView>;
}

/** The root of every screen: background, safe areas, keyboard avoidance and scrolling. */
export function ScreenContainer({
  header,
  footer,
  isAlwaysDark = false,
  isScrollable = true,
  refreshControl,
  contentClassName,
  scrollViewRef,
  children,
}: ScreenContainerProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : Math.max(insets.bottom, 8);

  return (
    <ThemeScope colorScheme={isAlwaysDark ? "dark" : undefined}>
      <View className="flex-1 bg-background">
        {isAlwaysDark && <Gradient name="night" />}
        {isAlwaysDark && isFocused && <StatusBar style="light" />}
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
          <View className="flex-1" style={{ paddingTop: Math.max(insets.top, 8), paddingBottom: bottomInset }}>
            {header}
            {/* One element type for both values of isScrollable, so that a change keeps the children's state. */}
            <DividedScrollView
              ref={scrollViewRef}
              hasFooter={Boolean(footer)}
              scrollEnabled={isScrollable}
              scrollsToTop={isScrollable}
              style={!isScrollable && { overflow: "visible" }}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps={isScrollable ? "handled" : "always"}
              contentContainerClassName={mergeClasses(
                isScrollable ? "grow gap-3 px-4 pb-4 pt-1" : "flex-1",
                contentClassName,
              )}
            >
              {children}
            </DividedScrollView>
            {isFocused && <ToastOutlet />}
            {footer ? <View className="gap-2.5 px-4 py-2">{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </View>
    </ThemeScope>
  );
}
