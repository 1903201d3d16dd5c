import { useState, type Ref } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";

/** An overflow up to this height clips only the content's bottom padding. */
const MAX_PADDING_HEIGHT = 16;

interface DividedScrollViewProps extends Omit<ScrollViewProps, "onContentSizeChange"> {
  hasFooter: boolean;
  ref?: Ref<ScrollView>;
}

/** While its content overflows, it draws a divider between the content and the footer that follows. */
export function DividedScrollView({ hasFooter, onLayout, ...scrollViewProps }: DividedScrollViewProps) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > MAX_PADDING_HEIGHT;
  return (
    <>
      <ScrollView
        {...scrollViewProps}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onLayout={(event) => {
          setViewportHeight(event.nativeEvent.layout.height);
          onLayout?.(event);
        }}
      />
      {hasFooter && isOverflowing && <View className="-mt-px h-px bg-border" />}
    </>
  );
}
