import { formatCount } from '../../components/formatCount';
import { formatDay } from '../../components/formatDay';

/** "Today, 10:30" or "8 Jan, 10:30". */
export function formatDayAndTime(timestamp: number): string {
  const time = new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${formatDay(timestamp)}, ${time}`;
}

/** "6 songs" or "6 songs and 1 setlist". */
export function describeContents(songCount: number, setlistCount: number): string {
  const songs = formatCount(songCount, 'song');
  return setlistCount === 0 ? songs : `${songs} and ${formatCount(setlistCount, 'setlist')}`;
}
