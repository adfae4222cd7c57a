import type { LucideIcon } from 'lucide-react-native';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

export interface MenuItem {
  title: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A list of actions. `onClose` runs before the item's `onPress`, which may therefore open another sheet. */
export function MenuSheet({ title, items, onClose }: { title: string; items: MenuItem[]; onClose: () => void }) {
  return (
    <BottomSheet title={title} onClose={onClose} hasRows>
      {items.map(({ onPress, ...item }) => (
        <ListRow
          key={item.title}
          {...item}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
