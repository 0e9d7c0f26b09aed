import CommunityScreen from './CommunityScreen';
import ComposePostScreen from './ComposePostScreen';
import PostDetailScreen from './PostDetailScreen';
import SearchScreen from './SearchScreen';

export default {
  tab: { name: 'Community', component: CommunityScreen, path: 'community', icon: 'people' },
  screens: [
    { name: 'PostDetail', component: PostDetailScreen, path: 'posts/:postId' },
    { name: 'ComposePost', component: ComposePostScreen, path: 'compose' },
    { name: 'Search', component: SearchScreen, path: 'search' },
  ],
};
