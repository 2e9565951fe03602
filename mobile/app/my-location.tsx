export { MyLocationScreen as default } from '../screens/my-location/MyLocationScreen';
