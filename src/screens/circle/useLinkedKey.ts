import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { parseKey, type Key } from '../../music/key';

interface CircleParams {
  key?: string;
}

/** Reports the key of `/circle?key=F%23m`, then clears the parameter, so that the same link works again. */
export function useLinkedKey(onKey: (key: Key) => void): void {
  const navigation = useNavigation<{ setParams(params: CircleParams): void }>();
  const keyName = useLocalSearchParams().key;
  const reportKey = useEffectEvent(onKey);
  useEffect(() => {
    if (typeof keyName !== 'string') return;
    const key = parseKey(keyName);
    if (key) reportKey(key);
    navigation.setParams({ key: undefined });
  }, [keyName, navigation]);
}
