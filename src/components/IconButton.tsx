import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Without a variant, the icon has the text color and no ground. */
  variant?: ButtonVariant;
}

export function IconButton({ icon, variant, style, ...props }: IconButtonProps) {
  const { colors } = useTheme();
  const { ground, content } = variant ? BUTTON_COLORS[variant] : ({ ground: null, content: 'text' } as const);
  return (
    <Touchable style={[styles.button, ground && { backgroundColor: colors[ground] }, style]} {...props}>
      <Icon icon={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
