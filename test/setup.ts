import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
// Reanimated's mock omits useReducedMotion.
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));

// The first render of a test file also loads React Native's components.
configure({ asyncUtilTimeout: 15_000 });
