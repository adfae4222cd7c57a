import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  description?: string;
  /** The current value, shown at the end of the row. */
  value?: string;
  /** Defaults to the title and the value. */
  label?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A tappable row of a Card or a BottomSheet. */
export function ListRow({
  title,
  description,
  value,
  label,
  icon,
  trailing,
  isDestructive,
  style,
  ...props
}: ListRowProps) {
  return (
    <Touchable
      label={label ?? (value ? `${title}, ${value}` : title)}
      accessibilityHint={description}
      style={[styles.row, style]}
      {...props}
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && <Text color="textMuted">{value}</Text>}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
