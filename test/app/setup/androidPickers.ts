import { NativeModules } from 'react-native';

// jest-expo has no stand-in for Android's date and time dialogs, which are looked up at import.
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}
