// The sheet's own input calls a function that react-native-web lacks.
export { TextInput as SheetTextInput } from 'react-native';
