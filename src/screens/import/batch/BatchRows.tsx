import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { CardSlice } from '../../../components/Card';
import { formatCount } from '../../../components/formatCount';
import { formatUnreadablePages } from '../../../components/formatUnreadablePages';
import { Icon } from '../../../components/Icon';
import { KeyBadge } from '../../../components/KeyBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { requireKey } from '../../../music/key';
import type { SongContent } from '../../../song/song';
import { RADII } from '../../../theme/metrics';
import { createStyles } from '../../../theme/useTheme';
import { FAILURE_MESSAGES } from '../failureMessages';
import type { FileFailure } from '../importFile';
import type { BatchSong } from './batchItems';

export function FileHeading({
  fileName,
  unreadablePageNumbers,
}: {
  fileName: string;
  unreadablePageNumbers: number[];
}) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="captionStrong" color="textMuted" numberOfLines={2}>
        {fileName}
      </Text>
      {unreadablePageNumbers.length > 0 && (
        <Text variant="caption" color="warning">
          {formatUnreadablePages(unreadablePageNumbers)}
        </Text>
      )}
    </View>
  );
}

export function FailureRow({ failure }: { failure: FileFailure }) {
  const styles = useStyles();
  const { icon, title, message } = FAILURE_MESSAGES[failure];
  return (
    <CardSlice isFirst isLast>
      <View accessible style={styles.row}>
        <View style={styles.leading}>
          <Icon icon={icon} color="danger" />
        </View>
        <View style={[styles.content, styles.texts, styles.failureTexts]}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
    </CardSlice>
  );
}

interface BatchSongRowProps {
  item: BatchSong;
  isPicked: boolean;
  /** The song as it was saved, once it is. */
  savedContent: SongContent | undefined;
  onToggle: () => void;
  onReview: () => void;
}

export function BatchSongRow({ item, isPicked, savedContent, onToggle, onReview }: BatchSongRowProps) {
  const styles = useStyles();
  const { title, artist, originalKey, notation, lines } = savedContent ?? item.song.content;
  const details = [artist, formatCount(lines.length, 'line')].filter(Boolean).join(' · ');
  const warning = item.unrecognizedTokenCount > 0 && `${formatCount(item.unrecognizedTokenCount, 'chord')} to check`;
  const status = savedContent ? 'Saved to your library' : warning;
  const summary = (
    <>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {details}
        </Text>
        {status && (
          <Text variant="captionStrong" color={savedContent ? 'accent' : 'warning'}>
            {status}
          </Text>
        )}
      </View>
      <KeyBadge musicalKey={requireKey(originalKey)} notation={notation} />
    </>
  );

  return (
    <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
      {savedContent ? (
        <View accessible style={styles.row}>
          <View style={styles.leading}>
            <Icon icon={CircleCheck} size={24} color="accent" />
          </View>
          <View style={[styles.content, styles.summary, styles.savedSummary]}>{summary}</View>
        </View>
      ) : (
        <View style={styles.row}>
          <Touchable role="checkbox" label={title} aria-checked={isPicked} onPress={onToggle} style={styles.leading}>
            <View style={[styles.box, isPicked && styles.checkedBox]}>
              {isPicked && <Icon icon={Check} size={16} color="onAccent" />}
            </View>
          </Touchable>
          <Touchable
            label={`Review ${title}`}
            accessibilityHint={warning || details}
            onPress={onReview}
            style={[styles.content, styles.summary]}
          >
            {summary}
            <Icon icon={ChevronRight} size={18} color="textMuted" />
          </Touchable>
        </View>
      )}
    </CardSlice>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { paddingTop: 16, paddingBottom: 8, paddingHorizontal: 14 },
  row: { flexDirection: 'row' },
  leading: { width: 52, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, paddingVertical: 12, paddingRight: 8 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  savedSummary: { paddingRight: 32 },
  texts: { flex: 1 },
  failureTexts: { paddingRight: 14 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: RADII.small,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
