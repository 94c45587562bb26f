import AboutScreen from './AboutScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import NotificationSettingsScreen from './NotificationSettingsScreen';
import SettingsScreen from './SettingsScreen';

export default {
  Settings: SettingsScreen,
  NotificationSettings: NotificationSettingsScreen,
  About: AboutScreen,
  DeleteAccount: DeleteAccountScreen,
};
