import { useState, type ComponentProps } from "react";

import { OptionSheet } from "@/components/option-sheet";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import type { Hue } from "@/theme.config";

interface RowIconProps {
  icon: IconName;
  hue?: Hue;
}

export function SettingsRow({ icon, hue, ...rowProps }: RowIconProps & ComponentProps<typeof ListRow>) {
  return <ListRow leading={<IconTile icon={icon} hue={hue} size={36} />} {...rowProps} />;
}

type OptionRowProps<Value> = RowIconProps & Omit<ComponentProps<typeof OptionSheet<Value>>, "onClose">;

/** A row that shows the selected option and opens a sheet to change it. */
export function OptionRow<Value>({ icon, hue, ...sheetProps }: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, selectedValue } = sheetProps;
  const selectedOption = options.find((option) => option.value === selectedValue);
  return (
    <>
      <SettingsRow icon={icon} hue={hue} title={title} value={selectedOption?.title} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
