import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { ThemeContext, usePreferredTheme } from '../../theme/useTheme';

interface FatalErrorViewProps {
  title: string;
  message: string;
  /** The technical cause, for a support request. */
  detail?: string;
  children?: ReactNode;
}

/** An error that replaces the whole app. The settings may be unreadable, so it follows the system theme. */
export function FatalErrorView({ title, message, detail, children }: FatalErrorViewProps) {
  const { splashScreen } = useServices();
  useEffect(() => splashScreen.hide(), [splashScreen]);
  return (
    <ThemeContext value={usePreferredTheme('system')}>
      <StatusBar style="auto" />
      <Screen>
        <MessageView icon={TriangleAlert} tone="error" title={title} message={message}>
          {children}
          {detail !== undefined && (
            <Text selectable variant="caption" color="textMuted" style={styles.detail}>
              {detail}
            </Text>
          )}
        </MessageView>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ detail: { marginTop: 8, textAlign: 'center' } });
