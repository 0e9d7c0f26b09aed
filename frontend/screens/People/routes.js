import BlockedUsersScreen from './BlockedUsersScreen';
import PeopleScreen from './PeopleScreen';
import UserProfileScreen from './UserProfileScreen';

export default {
  screens: [
    { name: 'People', component: PeopleScreen, path: 'people' },
    { name: 'UserProfile', component: UserProfileScreen, path: 'users/:userId' },
    { name: 'BlockedUsers', component: BlockedUsersScreen, path: 'blocked' },
  ],
};
