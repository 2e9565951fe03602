export { CreditsScreen as default } from '../screens/account/CreditsScreen';
