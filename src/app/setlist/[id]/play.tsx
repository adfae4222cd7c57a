export { SetPlayerScreen as default } from '../../../screens/lead-sheet/SetPlayerScreen';
