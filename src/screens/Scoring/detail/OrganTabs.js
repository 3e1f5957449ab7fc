import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { observer } from 'mobx-react-lite';
import { useScoring } from '../ScoringContext';
import { HeartPanel } from './HeartPanel';
import { IntestinePanel } from './IntestinePanel';
import { LiverPanel } from './LiverPanel';
import { LungPanel } from './LungPanel';
import { OrganTabBar } from './OrganTabBar';

const Tabs = createBottomTabNavigator();

const PANELS = { lung: LungPanel, intestine: IntestinePanel, heart: HeartPanel, liver: LiverPanel };
const TAB_OPTIONS = { headerShown: false, tabBarPosition: 'top' };

const renderTabBar = (tabBarProps) => <OrganTabBar {...tabBarProps} />;

export const OrganTabs = observer(function OrganTabs() {
  const { session } = useScoring().editor;
  return (
    <Tabs.Navigator backBehavior="none" tabBar={renderTabBar} screenOptions={TAB_OPTIONS}>
      {session.organs.map((organ) => (
        <Tabs.Screen key={organ} name={organ} component={PANELS[organ]} />
      ))}
    </Tabs.Navigator>
  );
});
