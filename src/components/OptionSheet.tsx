import Check from 'lucide-react-native/icons/check';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './SegmentedControl';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of `options` and closes. */
export function OptionSheet<Value>({ title, options, value, onChange, onClose }: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onClose={onClose} hasRows>
      {options.map((option) => (
        <ListRow
          key={option.title}
          role="radio"
          aria-checked={option.value === value}
          title={option.title}
          description={option.description}
          trailing={option.value === value && <Icon icon={Check} color="accent" />}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </BottomSheet>
  );
}
