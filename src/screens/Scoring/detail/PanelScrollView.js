import { ScrollView } from 'react-native';

/**
 * The scroll view of an organ's tab. Touches in a note's sheet pass through its React ancestors, and
 * by default this one would consume the first tap on "Done" to close the keyboard.
 */
export function PanelScrollView(props) {
  return <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" {...props} />;
}
