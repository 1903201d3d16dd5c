import { NavigationContainer } from "@react-navigation/native";
import { render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { TextInput } from "react-native";

import { ScreenContainer } from "./screen-container";

function NameField() {
  const [name, setName] = useState("");
  return <TextInput accessibilityLabel="Name" value={name} onChangeText={setName} />;
}

function FormScreen({ isScrollable }: { isScrollable: boolean }) {
  return (
    <NavigationContainer>
      <ScreenContainer isScrollable={isScrollable}>
        <NameField />
      </ScreenContainer>
    </NavigationContainer>
  );
}

test.each([true, false])("keeps typed text when isScrollable changes from %s", async (isScrollable) => {
  render(<FormScreen isScrollable={isScrollable} />);
  await userEvent.paste(await screen.findByLabelText("Name"), "Travel");

  screen.rerender(<FormScreen isScrollable={!isScrollable} />);

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Travel");
});
