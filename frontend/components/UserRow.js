import { getUserName } from '../utils/labels';
import Avatar from './Avatar';
import ListRow from './ListRow';

const AVATAR_SIZE = 44;

/** A `ListRow` with the avatar and name of a `UserSummary`. */
export default function UserRow({ user, ...rowProps }) {
  return (
    <ListRow leading={<Avatar user={user} size={AVATAR_SIZE} />} title={getUserName(user)} {...rowProps} />
  );
}
