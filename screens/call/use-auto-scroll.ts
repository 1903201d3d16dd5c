import { useEffect, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";

const END_TOLERANCE = 24;

/** Returns the props that keep a ScrollView at its end. A drag away from the end suspends that until `resetKey` changes. */
export function useAutoScroll(resetKey: string) {
  const ref = useRef<ScrollView>(null);
  const isEnabled = useRef(true);
  useEffect(() => {
    isEnabled.current = true;
    ref.current?.scrollToEnd({ animated: false });
  }, [resetKey]);

  function scrollToEnd() {
    if (isEnabled.current) ref.current?.scrollToEnd({ animated: false });
  }

  function handleDragEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    isEnabled.current = contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE;
  }

  return { ref, onLayout: scrollToEnd, onContentSizeChange: scrollToEnd, onScrollEndDrag: handleDragEnd };
}
