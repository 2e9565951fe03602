export { SubscriptionsScreen as default } from '../screens/products/SubscriptionsScreen';
