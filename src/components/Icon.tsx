import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: the control around it carries the label. */
export function Icon({ icon: LucideGlyph, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <LucideGlyph size={size} color={colors[color]} aria-hidden />;
}
