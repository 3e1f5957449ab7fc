import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutPicturesScreen } from '../screens/AboutPictures/AboutPicturesScreen';
import { AllSessionsScreen } from '../screens/AllSessions/AllSessionsScreen';
import { CalibrationScreen } from '../screens/Calibration/CalibrationScreen';
import { CameraScreen } from '../screens/Camera/CameraScreen';
import { CatalogueImageScreen } from '../screens/CatalogueImage/CatalogueImageScreen';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { FarmDetailScreen } from '../screens/FarmDetail/FarmDetailScreen';
import { FarmFormScreen } from '../screens/FarmForm/FarmFormScreen';
import { JoinFarmScreen } from '../screens/JoinFarm/JoinFarmScreen';
import { MembersScreen } from '../screens/Members/MembersScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewer/PhotoViewerScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ReferenceScreen } from '../screens/Reference/ReferenceScreen';
import { ReportScreen } from '../screens/Report/ReportScreen';
import { ResetPasswordScreen } from '../screens/ResetPassword/ResetPasswordScreen';
import { ScoringScreen } from '../screens/Scoring/ScoringScreen';
import { SessionDetailScreen } from '../screens/SessionDetail/SessionDetailScreen';
import { SessionSetupScreen } from '../screens/SessionSetup/SessionSetupScreen';
import { SignInAgainScreen } from '../screens/SignInAgain/SignInAgainScreen';
import { SyncStatusScreen } from '../screens/SyncStatus/SyncStatusScreen';
import { ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// A wet glove at the screen's edge must not swipe the vet out of the scoring loop.
const SCORING_OPTIONS = { gestureEnabled: false };

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={ROUTES.Tabs} component={TabNavigator} />
      <Stack.Screen name={ROUTES.AboutPictures} component={AboutPicturesScreen} />
      <Stack.Screen name={ROUTES.AllSessions} component={AllSessionsScreen} />
      <Stack.Screen name={ROUTES.Calibration} component={CalibrationScreen} />
      <Stack.Screen name={ROUTES.Camera} component={CameraScreen} />
      <Stack.Screen name={ROUTES.CatalogueImage} component={CatalogueImageScreen} />
      <Stack.Screen name={ROUTES.ChangePassword} component={ChangePasswordScreen} />
      <Stack.Screen name={ROUTES.Compare} component={CompareScreen} />
      <Stack.Screen name={ROUTES.DeleteAccount} component={DeleteAccountScreen} />
      <Stack.Screen name={ROUTES.Export} component={ExportScreen} />
      <Stack.Screen name={ROUTES.FarmDetail} component={FarmDetailScreen} />
      <Stack.Screen name={ROUTES.FarmForm} component={FarmFormScreen} />
      <Stack.Screen name={ROUTES.JoinFarm} component={JoinFarmScreen} />
      <Stack.Screen name={ROUTES.Members} component={MembersScreen} />
      <Stack.Screen name={ROUTES.PhotoViewer} component={PhotoViewerScreen} />
      <Stack.Screen name={ROUTES.Profile} component={ProfileScreen} />
      <Stack.Screen name={ROUTES.Reference} component={ReferenceScreen} />
      <Stack.Screen name={ROUTES.Report} component={ReportScreen} />
      <Stack.Screen name={ROUTES.ResetPassword} component={ResetPasswordScreen} />
      <Stack.Screen name={ROUTES.Scoring} component={ScoringScreen} options={SCORING_OPTIONS} />
      <Stack.Screen name={ROUTES.SessionDetail} component={SessionDetailScreen} />
      <Stack.Screen name={ROUTES.SessionSetup} component={SessionSetupScreen} />
      <Stack.Screen name={ROUTES.SignInAgain} component={SignInAgainScreen} />
      <Stack.Screen name={ROUTES.SyncStatus} component={SyncStatusScreen} />
    </Stack.Navigator>
  );
}
