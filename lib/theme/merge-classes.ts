import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

import { borderRadii } from "@/theme.config";

const resolveConflicts = extendTailwindMerge({ extend: { theme: { borderRadius: Object.keys(borderRadii) } } });

/** Joins Tailwind classes. A later class replaces an earlier one that sets the same property. */
export function mergeClasses(...classes: ClassValue[]): string {
  return resolveConflicts(clsx(classes));
}
