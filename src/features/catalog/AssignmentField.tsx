import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { ChipField } from '@/components/ChipField';
import { toggleItem } from '@/utils/toggle-item';

export interface Assignment {
  options: { id: string; name: string }[];
  selectedIds: string[];
}

interface AssignmentFieldProps extends Assignment {
  label: string;
  onChange(selectedIds: string[]): void;
}

/** Chooses the resources of a service, or the services of a resource. */
export function AssignmentField({
  label,
  options,
  selectedIds,
  onChange,
}: AssignmentFieldProps): ReactNode {
  if (options.length === 0) return null;
  return (
    <ChipField label={label}>
      {options.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          icon={selectedIds.includes(id) ? Check : undefined}
          isSelected={selectedIds.includes(id)}
          onPress={() => onChange(toggleItem(selectedIds, id))}
        />
      ))}
    </ChipField>
  );
}
