import type { Call, Mission, Scene } from "@/lib/api/schema.gen";

import { buildCall } from "./history";

const buildText = (en: string) => ({ en, es: en });
const buildGoals = (titlesById: Record<string, string>) =>
  Object.entries(titlesById).map(([id, title]) => ({ id, title: buildText(title) }));

export const WRONG_ORDER: Mission = {
  id: "wrong-order",
  scenario: "cafe",
  title: buildText("The wrong order"),
  situation: buildText("You asked for tea. Luna brings a coffee."),
  goals: buildGoals({ complain: "Say what is wrong", eat: "Order something to eat", pay: "Ask for the bill" }),
};

export const LUNCH: Mission = {
  id: "lunch",
  scenario: "cafe",
  title: buildText("Lunch for three"),
  situation: buildText("You order for two friends."),
  goals: buildGoals({ table: "Ask for a table", order: "Order for everyone", pay: "Split the bill" }),
};

export const SORE_THROAT: Mission = {
  id: "sore-throat",
  scenario: "doctor",
  title: buildText("A sore throat"),
  situation: buildText("You have felt ill since Monday."),
  goals: buildGoals({ symptom: "Say what hurts", duration: "Say since when", advice: "Ask what to take" }),
};

export const SCENES: Scene[] = [
  { scenario: "cafe", missions: [WRONG_ORDER, LUNCH] },
  { scenario: "doctor", missions: [SORE_THROAT] },
];

export function buildCompletedCall(mission: Mission, overrides: Partial<Call> = {}): Call {
  const completedGoalIds = mission.goals.map((goal) => goal.id);
  return buildCall({ scenario: mission.scenario, mission, completedGoalIds, ...overrides });
}
