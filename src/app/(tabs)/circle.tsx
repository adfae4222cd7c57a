export { CircleScreen as default } from '../../screens/circle/CircleScreen';
