import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface AddRowProps {
  label: string;
  onPress(): void;
}

/** The last row of a ListGroup, which adds an item to it. */
export function AddRow({ label, onPress }: AddRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={Plus} />}
      title={label}
      titleColor="accent"
      trailing={null}
      onPress={onPress}
    />
  );
}
