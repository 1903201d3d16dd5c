export type HapticFeedback = "light" | "success" | "error";

export interface HapticsService {
  play(feedback: HapticFeedback): void;
}
