import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { Toaster } from 'sonner-native';
import { OverlayHost } from '../../components/Overlay';
import { useSettings } from '../../hooks/settings';
import { useServices } from '../../services/ServicesContext';
import { RADII } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';
import { ThemeContext, usePreferredTheme, type Theme } from '../../theme/useTheme';

const MAX_TOAST_WIDTH = 480;

function createNavigationTheme({ scheme, colors }: Theme) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, surface, border, text, accent } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card: surface, border, text, primary: accent } };
}

/** The running app: the themed stack, with overlays and toasts above it. */
export function AppNavigator() {
  const { splashScreen, pdfGlyphExtractor } = useServices();
  const theme = usePreferredTheme(useSettings().theme);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { scheme, colors } = theme;
  // iOS asks the top screen for this, and Android the window.
  const statusBarStyle = scheme === 'dark' ? 'light' : 'dark';
  useEffect(() => splashScreen.hide(), [splashScreen]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={statusBarStyle} />
        <OverlayHost>
          <Stack screenOptions={{ headerShown: false, statusBarStyle }} />
        </OverlayHost>
        <pdfGlyphExtractor.Host />
        <Toaster
          theme={scheme}
          // A window of its own would hide the app from VoiceOver.
          fullWindowOverlay={false}
          positionerStyle={{ alignSelf: 'center', maxWidth: MAX_TOAST_WIDTH }}
          toastOptions={{
            style: {
              borderRadius: RADII.card,
              borderWidth: 1,
              borderColor: colors.border,
              backgroundColor: colors.surface,
            },
            titleStyle: { ...TEXT_STYLES.label, fontWeight: 'normal', color: colors.text },
            descriptionStyle: { ...TEXT_STYLES.caption, color: colors.textMuted },
          }}
        />
      </ThemeProvider>
    </ThemeContext>
  );
}
