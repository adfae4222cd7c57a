import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { useAnnouncement } from './announcements';
import { Icon } from './Icon';
import { KeyRing } from './KeyRing';
import { Text } from './Text';

interface MessageViewProps {
  icon: LucideIcon;
  /** `welcome` draws the ring of key colors around the icon. */
  tone?: 'welcome' | 'neutral' | 'error';
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Fills a screen with its empty or error state. */
export function MessageView({ icon, tone = 'neutral', title, message, children }: MessageViewProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(title, true);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + 32 }]}
    >
      {tone === 'welcome' ? (
        <KeyRing icon={icon} />
      ) : (
        <View style={[styles.disc, tone === 'error' && styles.errorDisc]}>
          <Icon icon={icon} size={32} color={tone === 'error' ? 'danger' : 'textMuted'} />
        </View>
      )}
      <View role={tone === 'error' ? 'alert' : undefined} style={styles.texts}>
        <Text role="heading" variant="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="textMuted" style={styles.centered}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingTop: 16,
    paddingHorizontal: 32,
  },
  disc: { padding: 24, borderRadius: RADII.pill, backgroundColor: colors.control },
  errorDisc: { backgroundColor: colors.dangerSoft },
  texts: { gap: 8, width: '100%', maxWidth: 360 },
  centered: { textAlign: 'center' },
  actions: { gap: 10, width: '100%', maxWidth: 360 },
}));
