import PagedList from '../../components/PagedList';
import Skeleton from '../../components/Skeleton';
import PostCard from './PostCard';

function renderPost({ item }) {
  return <PostCard post={item} />;
}

/** Takes the props of `PagedList`. */
export default function PostList(listProps) {
  return (
    <PagedList renderItem={renderPost} skeleton={<Skeleton cardCount={3} lineCount={3} />} {...listProps} />
  );
}
