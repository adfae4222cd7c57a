import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export const MAX_FONT_SCALE = 2;
/** For text in a control that cannot grow with it, such as a tab label or a key badge. */
export const COMPACT_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
