import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { ChipField } from './ChipField';

interface PresetButtonsProps<Preset> {
  label?: string;
  icon?: LucideIcon;
  presets: Preset[];
  onSelect(preset: Preset): void;
}

/** Shortcuts that fill a form with common values. */
export function PresetButtons<Preset extends { name: string }>({
  label,
  icon,
  presets,
  onSelect,
}: PresetButtonsProps<Preset>): ReactNode {
  return (
    <ChipField label={label}>
      {presets.map((preset) => (
        <Button
          key={preset.name}
          label={preset.name}
          icon={icon}
          variant="tonal"
          isCompact
          onPress={() => onSelect(preset)}
        />
      ))}
    </ChipField>
  );
}
