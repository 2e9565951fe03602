export { ModerationScreen as default } from '../screens/moderation/ModerationScreen';
