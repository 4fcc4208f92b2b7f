export { Path, Polyline } from 'react-native-svg';
