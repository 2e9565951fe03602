export { PlannerScreen as default } from '../../screens/routing/PlannerScreen';
