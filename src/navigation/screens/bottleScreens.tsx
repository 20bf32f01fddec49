import {
  BottleCreateScreen,
  BottleDetailScreen,
  BottleEditScreen,
  BottleListScreen,
  WearListScreen,
} from '../../features/bottles';
import { createTabOptions, Stack, Tab } from '../navigators';

export const BOTTLE_TAB = (
  <Tab.Screen
    name="BottleList"
    component={BottleListScreen}
    options={createTabOptions('Shelf', 'bottle-tonic-outline')}
  />
);

export const BOTTLE_SCREENS = (
  <>
    <Stack.Screen name="BottleDetail" component={BottleDetailScreen} />
    <Stack.Screen name="BottleCreate" component={BottleCreateScreen} />
    <Stack.Screen name="BottleEdit" component={BottleEditScreen} />
    <Stack.Screen name="WearList" component={WearListScreen} />
  </>
);
