import { StatusBar } from 'react-native';
import { darkTheme, ThemeContext } from '../styles';
import { Screen } from './Screen';

/** A `Screen` that is dark in both themes, so that its surroundings do not distort a photo's colours. */
export function MediaScreen(screenProps) {
  return (
    <ThemeContext value={darkTheme}>
      <StatusBar barStyle="light-content" />
      <Screen isScrollable={false} {...screenProps} />
    </ThemeContext>
  );
}
