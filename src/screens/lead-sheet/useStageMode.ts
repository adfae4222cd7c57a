import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

export interface StageMode {
  isOn: boolean;
  enter: () => void;
  leave: () => void;
}

/** In stage mode the screen cannot be swiped away, and Android back leaves the mode instead of the song. */
export function useStageMode(): StageMode {
  const [isOn, setIsOn] = useState(false);
  const navigation = useNavigation();

  useEffect(() => {
    // From iOS 26 the back swipe starts anywhere by default, where it would take the swipe to the previous song.
    navigation.setOptions({ gestureEnabled: !isOn, fullScreenGestureEnabled: false, autoHideHomeIndicator: isOn });
  }, [navigation, isOn]);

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

  return { isOn, enter: () => setIsOn(true), leave: () => setIsOn(false) };
}
