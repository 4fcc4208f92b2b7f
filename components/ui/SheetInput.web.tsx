// The sheet library's own input throws on blur in a browser, which moves the page for the keyboard itself.
export { TextInput as SheetInput } from 'react-native';
