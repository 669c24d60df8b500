export const validation = {
  required: 'Fill in this field.',
  tooLong: 'Use at most {{maximum}} characters.',
  numberRequired: 'Enter a number.',
  numberInvalid: 'That is not a number. Enter one like {{example}}.',
  numberTooLarge: 'Use at most 15 digits before the decimal separator.',
};
