export { RecordingScreen as default } from '../screens/recording/RecordingScreen';
