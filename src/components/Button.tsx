import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export const BUTTON_COLORS: Record<ButtonVariant, { ground: ColorName | null; content: ColorName }> = {
  primary: { ground: 'accent', content: 'onAccent' },
  secondary: { ground: 'control', content: 'text' },
  danger: { ground: 'danger', content: 'onDanger' },
  plain: { ground: null, content: 'accent' },
};

interface ButtonProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  /** Defaults to `title`. */
  label?: string;
  variant?: ButtonVariant;
  /** `block` is a screen's main action; `pill` sits in a header or a row of controls. */
  shape?: 'block' | 'pill';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  title,
  label = title,
  variant = 'primary',
  shape = 'block',
  icon,
  trailingIcon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { ground, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      style={[styles.button, styles[shape], ground && { backgroundColor: colors[ground] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} size={shape === 'block' ? 20 : 18} color={content} />}
      <Text variant={shape === 'pill' && ground ? 'label' : 'bodyStrong'} color={content} style={styles.title}>
        {title}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingVertical: 8 },
  block: { minHeight: 52, gap: 8, paddingHorizontal: 20, borderRadius: RADII.card },
  pill: { gap: 6, paddingHorizontal: 16, borderRadius: RADII.pill },
  title: { flexShrink: 1, textAlign: 'center' },
});
