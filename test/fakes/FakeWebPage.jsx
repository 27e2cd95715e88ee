import { View } from 'react-native';

/** Holds the web view's props, so that a test can read `url` and fire `load` or `failure`. */
export default function FakeWebPage(props) {
  return <View testID="web-page" {...props} />;
}
