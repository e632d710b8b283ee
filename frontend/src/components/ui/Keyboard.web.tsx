// A browser moves its own page above the keyboard.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as ScrollAboveKeyboard } from 'react-native';
