import { Linking, TextInput } from 'react-native';

// The bottom sheet asks for the focused input by a name that react-native-web does not have yet.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

Linking.openSettings = async () => window.alert('A phone would open its settings for Naranhi.');
