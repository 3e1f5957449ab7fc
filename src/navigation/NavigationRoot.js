import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTheme } from '../styles';

function createNavigationTheme({ isDark, colors }) {
  const { background, primary, text } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background, primary, text },
  };
}

/** A navigation container that opens `link` as soon as it is ready. */
export function NavigationRoot({ initialState, link, onLinkOpened, children }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && link) {
      navigationRef.navigate(link.routeName, link.params);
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
