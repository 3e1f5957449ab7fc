import { observer } from 'mobx-react-lite';
import { useRootStore } from '../screens/hooks/useRootStore';
import { WorkspaceContext } from '../screens/hooks/useWorkspace';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { OpenFailureScreen } from '../screens/OpenFailure/OpenFailureScreen';
import { NavigationRoot } from './NavigationRoot';
import { ROUTES } from './routes';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { usePendingLink } from './usePendingLink';

/** An app that was killed during scoring reopens there. */
function getInitialState({ savedTarget }) {
  const routes = [{ name: ROUTES.Tabs }];
  if (savedTarget) {
    routes.push({ name: ROUTES.Scoring, params: savedTarget });
  }
  return { routes };
}

export const RootNavigator = observer(function RootNavigator() {
  const { platform, authStore } = useRootStore();
  const { link, clearLink } = usePendingLink(platform.links);
  const { status, workspace } = authStore;

  if (status === 'restoring') {
    return <LaunchScreen />;
  }
  if (status === 'failed') {
    return <OpenFailureScreen />;
  }
  if (status === 'signedOut') {
    return (
      <NavigationRoot link={link?.needsSignIn ? null : link} onLinkOpened={clearLink}>
        <SignedOutNavigator />
      </NavigationRoot>
    );
  }
  return (
    <WorkspaceContext key={workspace.userId} value={workspace}>
      <NavigationRoot
        initialState={getInitialState(workspace.scoringStore)}
        link={link}
        onLinkOpened={clearLink}
      >
        <SignedInNavigator />
      </NavigationRoot>
    </WorkspaceContext>
  );
});
