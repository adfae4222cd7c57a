import { ScrollView, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { RADII } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { Button, type ButtonVariant } from './Button';
import { MODAL_ANIMATION_MS, ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  actions: { title: string; variant?: ButtonVariant; onPress: () => void }[];
  cancelTitle?: string;
  onCancel: () => void;
}

/** Asks before a step that cannot be taken back. Open while it is mounted. */
export function Dialog({ title, message, actions, cancelTitle = 'Cancel', onCancel }: DialogProps) {
  const styles = useStyles();
  return (
    <ModalLayer onClose={onCancel}>
      <View style={styles.frame}>
        <Animated.View
          role="alertdialog"
          aria-label={title}
          entering={FadeIn.duration(MODAL_ANIMATION_MS)}
          exiting={FadeOut.duration(MODAL_ANIMATION_MS)}
          style={styles.panel}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textMuted" style={styles.message}>
              {message}
            </Text>
            {actions.map((action) => (
              <Button key={action.title} {...action} />
            ))}
            <Button title={cancelTitle} variant="secondary" onPress={onCancel} />
          </ScrollView>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24, pointerEvents: 'box-none' },
  panel: { width: '100%', maxWidth: 380, maxHeight: '90%', borderRadius: RADII.sheet, backgroundColor: colors.surface },
  content: { gap: 8, padding: 24 },
  message: { marginBottom: 12 },
}));
