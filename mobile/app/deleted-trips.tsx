export { DeletedTripsScreen as default } from '../screens/trips/DeletedTripsScreen';
