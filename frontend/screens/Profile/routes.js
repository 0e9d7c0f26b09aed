import EditProfileScreen from './EditProfileScreen';
import RulesScreen from './RulesScreen';

export default {
  tab: { name: 'Profile', component: RulesScreen, path: 'profile', icon: 'person' },
  screens: [
    { name: 'EditProfile', component: EditProfileScreen, path: 'profile/edit' },
    { name: 'Rules', component: RulesScreen, path: 'rules' },
  ],
};
