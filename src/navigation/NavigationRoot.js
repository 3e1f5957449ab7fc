import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTheme } from '../styles';
import { ROUTES } from './routes';

function createNavigationTheme({ isDark, colors }) {
  const { background, primary, text } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background, primary, text },
  };
}

function openLink(navigationRef, { routeName, params }) {
  // The link's screen can lead to Scoring, and two Scoring screens would share one store.
  if (navigationRef.getRootState().routes.some((route) => route.name === ROUTES.Scoring)) {
    navigationRef.dispatch(StackActions.popToTop());
  }
  navigationRef.navigate(routeName, params);
}

/** A navigation container that opens `link` as soon as it is ready. */
export function NavigationRoot({ initialState, link, onLinkOpened, children }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && link) {
      openLink(navigationRef, link);
      onLinkOpened();
    }
  }, [isReady, link, navigationRef, onLinkOpened]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      {children}
    </NavigationContainer>
  );
}
