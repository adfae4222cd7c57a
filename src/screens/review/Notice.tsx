import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';

interface NoticeProps {
  title: string;
  description: string;
  onPress?: () => void;
}

/** Points at something that the import is unsure of. */
export function Notice({ title, description, onPress }: NoticeProps) {
  const styles = useStyles();
  const content = (
    <>
      <Icon icon={TriangleAlert} size={20} color="warning" />
      <View style={styles.texts}>
        <Text variant="label" color="warning">
          {title}
        </Text>
        <Text variant="caption" color="warning">
          {description}
        </Text>
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color="warning" />}
    </>
  );
  if (!onPress) return <View style={styles.notice}>{content}</View>;
  return (
    <Touchable label={title} accessibilityHint={description} onPress={onPress} style={styles.notice}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.warningSoft,
  },
  texts: { flex: 1 },
}));
