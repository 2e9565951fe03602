export { BlockedAuthorsScreen as default } from '../screens/moderation/BlockedAuthorsScreen';
