import { useUnreadMessageCount } from '../../api/chats';
import CountBadge from '../../components/CountBadge';

export default function UnreadBadge() {
  return <CountBadge count={useUnreadMessageCount()} />;
}
