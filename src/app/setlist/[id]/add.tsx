export { AddSongsScreen as default } from '../../../screens/setlist/AddSongsScreen';
