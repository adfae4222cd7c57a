import { router } from 'expo-router';
import { formatKey, type Key } from '../../music/key';

export function openEditor(songId: string): void {
  router.navigate({ pathname: '/review', params: { songId } });
}

export function openCircle(key: Key): void {
  router.navigate({ pathname: '/circle', params: { key: formatKey(key) } });
}
