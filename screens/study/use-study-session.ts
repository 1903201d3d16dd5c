import { invariant } from "es-toolkit";
import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { StudySession } from "@/lib/study/study-session";

export const StudySessionContext = createContext<StudySession | null>(null);

export function useStudySession() {
  const session = useContext(StudySessionContext);
  invariant(session, "useStudySession requires a StudySessionContext provider");
  return { session, state: useStore(session.state) };
}
