export { WaypointsScreen as default } from '../screens/waypoints/WaypointsScreen';
