export { SetlistScreen as default } from '../../../screens/setlist/SetlistScreen';
