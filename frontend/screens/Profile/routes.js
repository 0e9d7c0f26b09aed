import DeleteAccountScreen from './DeleteAccountScreen';
import EditProfileScreen from './EditProfileScreen';
import PreferencesScreen from './PreferencesScreen';
import ProfileScreen from './ProfileScreen';
import RulesScreen from './RulesScreen';

export default {
  tab: { name: 'Profile', component: ProfileScreen, path: 'profile', icon: 'person' },
  screens: [
    { name: 'EditProfile', component: EditProfileScreen, path: 'profile/edit' },
    { name: 'Preferences', component: PreferencesScreen, path: 'profile/preferences' },
    { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'profile/delete' },
    { name: 'Rules', component: RulesScreen, path: 'rules' },
  ],
};
