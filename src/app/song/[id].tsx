export { SongScreen as default } from '../../screens/lead-sheet/SongScreen';
