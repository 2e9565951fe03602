export { AreaPickerScreen as default } from '../screens/offline/AreaPickerScreen';
