import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { gradients } from "@/theme.config";

/** Fills its parent. A parent with rounded corners needs `overflow-hidden`. */
export function Gradient({ name }: { name: keyof typeof gradients }) {
  return <LinearGradient start={{ x: 0, y: 0 }} {...gradients[name]} style={StyleSheet.absoluteFill} />;
}
