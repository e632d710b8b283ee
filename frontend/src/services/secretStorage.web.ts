// A browser has no keychain. The content security policy keeps other scripts away from its storage.
export { default as secretStorage } from '@react-native-async-storage/async-storage';
