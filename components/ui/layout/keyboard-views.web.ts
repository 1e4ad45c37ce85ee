// A browser moves the page for its keyboard itself, so the library's views would only set up unused animations.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
