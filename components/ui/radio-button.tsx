import { useServices } from "@/hooks/use-services";

import { Touchable, type TouchableProps } from "./touchable";

interface RadioButtonProps extends Omit<TouchableProps, "onPress"> {
  isSelected: boolean;
  onSelect: () => void;
}

/** The role, state and haptic of one choice in a radio group. Its caller gives it a look. */
export function RadioButton({ isSelected, onSelect, ...touchableProps }: RadioButtonProps) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.play("light");
    onSelect();
  }

  return <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} {...touchableProps} />;
}
