import NotificationListener from './NotificationListener';
import NotificationSettingsScreen from './NotificationSettingsScreen';
import NotificationsScreen from './NotificationsScreen';

export default {
  screens: [
    { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
    { name: 'NotificationSettings', component: NotificationSettingsScreen, path: 'notifications/settings' },
  ],
  Background: NotificationListener,
};
