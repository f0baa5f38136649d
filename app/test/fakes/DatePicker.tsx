import { TextInput } from 'react-native';

/** A test picks a day with `fireEvent.changeText(screen.getByLabelText('Date picker'), day)`. */
export const FakeDatePicker = ({ onPick }) => (
  <TextInput aria-label="Date picker" onChangeText={onPick} />
);
