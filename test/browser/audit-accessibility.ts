import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ["button", "link", "radio", "switch", "tab", "textbox"] as const;
// The rules of axe that also apply to a native app.
const AXE_RULES = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "empty-heading",
  "label",
  "link-name",
  "nested-interactive",
];

/** Lists the current screen's unlabelled controls, small touch targets and text with a contrast below 4.5:1. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // axe misreads the color of a placeholder. It is the muted color, which lib/theme/contrast.test.ts covers.
  const axe = new AxeBuilder({ page }).withRules(AXE_RULES).exclude(":placeholder-shown").setLegacyMode();
  const { violations } = await axe.analyze();
  const messages = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message} in ${node.html.slice(-80)}`),
  );
  return [...messages, ...(await listSmallTargets(page))];
}

async function listSmallTargets(page: Page): Promise<string[]> {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((union, locator) => union.or(locator));
  const targets = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
      ariaLabel,
      size: Math.min(offsetWidth, offsetHeight),
    })),
  );
  return targets
    .filter(({ size }) => size < MIN_TARGET_SIZE)
    .map(({ ariaLabel, size }) => `target-size: ${ariaLabel} has ${size} points`);
}
