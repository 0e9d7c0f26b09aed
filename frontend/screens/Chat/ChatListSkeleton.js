import { StyleSheet, View } from 'react-native';

import Row from '../../components/Row';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { radius, spacing } from '../../theme/metrics';
import { CHAT_AVATAR_SIZE } from './ChatRow';

const SUMMARY_WIDTHS = ['80%', '62%', '90%', '54%', '72%'];

export default function ChatListSkeleton() {
  return (
    <Skeleton>
      {SUMMARY_WIDTHS.map((width) => (
        <Row key={width} gap={spacing.md} style={styles.row}>
          <SkeletonBlock width={CHAT_AVATAR_SIZE} height={CHAT_AVATAR_SIZE} borderRadius={radius.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="40%" />
            <SkeletonBlock width={width} height={12} />
          </View>
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
