import { ROUTES } from '../../navigation/routes';

/** Closes the screens of a farm that is gone, unless the user has already left them. */
export function showFarmList(navigation) {
  if (navigation.isFocused()) navigation.popTo(ROUTES.Tabs, { screen: ROUTES.Farms });
}
