import { ROUTES } from '../../navigation/routes';
import { SignInAgain } from './SignInAgain';
import { Welcome } from './Welcome';

export function SignInScreen({ route }) {
  return route.name === ROUTES.SignInAgain ? <SignInAgain /> : <Welcome />;
}
