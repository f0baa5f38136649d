import { BackHandler, Linking, TextInput } from 'react-native';

// The bottom sheet asks for the focused input by a name that react-native-web does not have yet.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// A browser has no hardware back button, and react-native-web logs an error to say so.
BackHandler.addEventListener = () => ({ remove() {} });

Linking.openSettings = async () => window.alert('A phone would open its settings for Naranhi.');

// A browser scrolls even a clipped box to show its focused input, as in a sheet that is rising.
function undoScrollOfClippedBox({ target }: Event): void {
  if (target instanceof HTMLElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}
document.addEventListener('scroll', undoScrollOfClippedBox, { capture: true });
