// The native dialogs beneath @react-native-community/datetimepicker.

const dialog = { open: jest.fn() };
for (const name of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => dialog);
}

export { dialog };
