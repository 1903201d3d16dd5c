import { useRef, type PropsWithChildren, type ReactNode } from "react";
import { View, type ScrollView } from "react-native";

import { DividedScrollView } from "@/components/ui/divided-scroll-view";
import { FadeInView } from "@/components/ui/fade-in-view";
import { getCurrentAnswer } from "@/lib/study/session-state";

import { FeedbackPanel } from "./feedback-panel";
import { useStudySession } from "./use-study-session";

/** Scrolling content above a fixed footer. The feedback of an answered quiz replaces the footer. */
export function SessionLayout({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const answer = getCurrentAnswer(useStudySession().state);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasFooter = Boolean(footer) && !answer?.feedback;
  return (
    <>
      <DividedScrollView
        ref={scrollViewRef}
        hasFooter={hasFooter}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-4 pb-3 pt-2"
        // The feedback shrinks the viewport, and the marked answer at the end of the content must stay visible.
        onLayout={() => answer && scrollViewRef.current?.scrollToEnd({ animated: false })}
      >
        <FadeInView style={{ flexGrow: 1 }}>{children}</FadeInView>
      </DividedScrollView>
      {answer?.feedback && <FeedbackPanel answer={answer} feedback={answer.feedback} />}
      {hasFooter && <View className="gap-2.5 px-4 py-2">{footer}</View>}
    </>
  );
}
