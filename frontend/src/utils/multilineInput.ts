import type { TextInputProps, TextStyle } from 'react-native';

export const MULTILINE_INPUT_STYLE: TextStyle = { textAlignVertical: 'center' };

/** On a phone the return key inserts a line break, so `onSubmit` is for the web version only. */
export const getMultilineInputProps: (onSubmit: () => unknown) => TextInputProps = () => ({
  multiline: true,
});
