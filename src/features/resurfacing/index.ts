export { NotificationInvitation } from './components/notifications/NotificationInvitation';
export { NotificationSettings } from './components/notifications/NotificationSettings';
export { NotificationSync } from './components/notifications/NotificationSync';
export { ResurfacingSwitch } from './components/ResurfacingSwitch';
export { ResurfacingSection } from './components/summary/ResurfacingSection';
export { YearOverviewScreen } from './screens/YearOverviewScreen';
