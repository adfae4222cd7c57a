import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { useAnnouncement } from './announcements';
import { Icon } from './Icon';
import { KeyRing } from './KeyRing';
import { Text } from './Text';

/** In a lower window the picture shrinks, so that the buttons stay in view. */
const MIN_SPACIOUS_HEIGHT_PT = 640;
const COMPACT_RING_SIZE_PT = 80;

interface MessageViewProps {
  icon: LucideIcon;
  /** `welcome` draws the ring of key colors around the icon. */
  tone?: 'welcome' | 'neutral' | 'error';
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Fills a screen with its empty or error state. On a phone in landscape the buttons stand beside the text. */
export function MessageView({ icon, tone = 'neutral', title, message, children }: MessageViewProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCompact = height < MIN_SPACIOUS_HEIGHT_PT;
  const isSideBySide = isCompact && width > height;
  const gap = isCompact ? 12 : 24;
  const partStyle = [styles.part, isSideBySide && styles.sidePart];
  useAnnouncement(title, true);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, isSideBySide ? styles.row : { gap, paddingBottom: bottom + gap }]}
    >
      <View style={[partStyle, styles.summary, { gap }]}>
        {tone === 'welcome' ? (
          <KeyRing icon={icon} size={isCompact ? COMPACT_RING_SIZE_PT : undefined} />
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
      </View>
      {children ? <View style={[partStyle, styles.actions]}>{children}</View> : null}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 8, paddingHorizontal: 32 },
  row: { flexDirection: 'row', gap: 32, paddingBottom: 8 },
  part: { width: '100%', maxWidth: 360 },
  sidePart: { flexShrink: 1 },
  summary: { alignItems: 'center' },
  disc: { padding: 24, borderRadius: RADII.pill, backgroundColor: colors.control },
  errorDisc: { backgroundColor: colors.dangerSoft },
  texts: { alignSelf: 'stretch', gap: 8 },
  centered: { textAlign: 'center' },
  actions: { gap: 10 },
}));
