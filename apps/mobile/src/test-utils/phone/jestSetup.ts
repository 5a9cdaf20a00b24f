// jest-expo puts a silent stub in the place of this module's double.
jest.unmock('expo-file-system/legacy');
