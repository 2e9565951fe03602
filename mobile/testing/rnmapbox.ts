// The library's own mock of its native module lacks these members.
const { RNMBXModule } = jest.requireActual('react-native').NativeModules;
RNMBXModule.addCustomHeaderWithOptions = jest.fn();
RNMBXModule.removeCustomHeader = jest.fn();
RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

module.exports = jest.requireActual('@rnmapbox/maps');
