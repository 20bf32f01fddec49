import { ProgressScreen } from '../../features/progress';
import { createTabOptions, Tab } from '../navigators';

export const PROGRESS_TAB = (
  <Tab.Screen
    name="Progress"
    component={ProgressScreen}
    options={createTabOptions('Progress', 'chart-timeline-variant')}
  />
);
