const uri =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAQAAAAECAIAAAAmkwkpAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQImWMQ0nKHIwbiOADRxAgxw1J86gAAAABJRU5ErkJggg==';

/** Four pixels square, in the form that a phone hands over. */
export const aPhoto = () => ({ uri, file: { uri, name: 'photo.png', type: 'image/png' } });

/** Picks one photo each time that it is opened. */
export const fakePhotoPicker = () => ({ pick: jest.fn(async () => [aPhoto()]) });
