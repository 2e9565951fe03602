export { DeviceCheckScreen as default } from '../screens/about/DeviceCheckScreen';
