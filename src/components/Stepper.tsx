import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { IconButton } from './IconButton';

interface StepperProps {
  decreaseLabel: string;
  increaseLabel: string;
  canDecrease?: boolean;
  canIncrease?: boolean;
  onStep: (step: -1 | 1) => void;
  /** The current value. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The `− value +` pill. */
export function Stepper({
  decreaseLabel,
  increaseLabel,
  canDecrease = true,
  canIncrease = true,
  onStep,
  children,
  style,
}: StepperProps) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, style]}>
      <IconButton icon={Minus} label={decreaseLabel} disabled={!canDecrease} onPress={() => onStep(-1)} />
      {children}
      <IconButton icon={Plus} label={increaseLabel} disabled={!canIncrease} onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
}));
