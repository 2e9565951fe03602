export { ContributionsScreen as default } from '../screens/reviews/ContributionsScreen';
