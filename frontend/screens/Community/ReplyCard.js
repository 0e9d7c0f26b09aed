import { StyleSheet } from 'react-native';

import ContentCard from '../../components/ContentCard';
import RichText from '../../components/RichText';
import { spacing } from '../../theme/metrics';
import ActionBar, { UpvoteButton } from './ActionBar';
import AttachedImage from './AttachedImage';
import AuthorLine from './AuthorLine';
import ContributionMenu from './ContributionMenu';

/** A comment or an answer. `banner` goes above the author, and `children` are further actions. */
export default function ReplyCard({ type, reply, banner, onEdit, style, children }) {
  return (
    <ContentCard role="article" style={[styles.card, style]}>
      {banner}
      <AuthorLine contribution={reply} detail={reply.credentials} avatarSize={32} />
      <RichText value={reply.body} />
      <AttachedImage image={reply.image} />
      <ActionBar trailing={<ContributionMenu type={type} contribution={reply} onEdit={onEdit} />}>
        <UpvoteButton type={type} contribution={reply} />
        {children}
      </ActionBar>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, gap: spacing.sm },
});
