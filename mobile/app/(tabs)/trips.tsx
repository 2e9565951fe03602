export { TripListScreen as default } from '../../screens/trips/TripListScreen';
