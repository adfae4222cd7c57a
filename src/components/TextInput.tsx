import type { ComponentRef, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { FONTS, TEXT_STYLES } from '../theme/typography';
import { createStyles, useTheme } from '../theme/useTheme';
import { MAX_FONT_SCALE } from './Text';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  ref?: Ref<TextInputHandle>;
}

/** A themed input without a frame of its own. */
export function TextInput({ label, style, ...props }: TextInputProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      disableFullscreenUI
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
}));
