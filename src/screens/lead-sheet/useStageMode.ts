import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

const HINT_DURATION_MS = 2000;

export interface StageMode {
  isOn: boolean;
  /** True for a moment after the mode is entered. */
  showsHint: boolean;
  enter: () => void;
  leave: () => void;
}

/** In stage mode the screen cannot be swiped away, and Android back leaves the mode instead of the song. */
export function useStageMode(): StageMode {
  const [isOn, setIsOn] = useState(false);
  const [isHintDue, setIsHintDue] = useState(false);
  const navigation = useNavigation();

  useEffect(() => {
    // From iOS 26 the back swipe starts anywhere by default, where it would take the swipe to the previous song.
    navigation.setOptions({ gestureEnabled: !isOn, fullScreenGestureEnabled: false, autoHideHomeIndicator: isOn });
  }, [navigation, isOn]);

  useEffect(() => {
    if (!isOn) return;
    const timer = setTimeout(() => setIsHintDue(false), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOn]);

  useFocusEffect(
    useCallback(() => {
      if (!isOn) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsOn(false);
        return true;
      });
      return () => subscription.remove();
    }, [isOn]),
  );

  function enter() {
    setIsOn(true);
    setIsHintDue(true);
  }

  return { isOn, showsHint: isOn && isHintDue, enter, leave: () => setIsOn(false) };
}
