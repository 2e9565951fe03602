export { OfflineMapsScreen as default } from '../../screens/offline/OfflineMapsScreen';
