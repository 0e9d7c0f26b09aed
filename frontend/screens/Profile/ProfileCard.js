import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ContentCard from '../../components/ContentCard';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { spacing } from '../../theme/metrics';
import { formatAddress } from '../../utils/addresses';
import { getSyllabusLabel } from '../../utils/labels';

export default function ProfileCard({ profile, onEdit }) {
  const { t } = useTranslation('profile');
  return (
    <ContentCard variant="hero">
      <Row gap={spacing.md}>
        <Avatar user={profile} size={56} />
        <View style={styles.identity}>
          <AppText variant="heading">{profile.displayName}</AppText>
          <AppText variant="caption" color="heroForeground" numberOfLines={1}>
            {formatAddress(profile.phone ?? profile.email)}
          </AppText>
        </View>
        <IconButton icon="create-outline" label={t('edit')} onPress={onEdit} style={styles.editButton} />
      </Row>
      <Row wraps gap={6}>
        <StatusTag icon="flag" label={profile.targetExam} tone="warning" />
        {profile.interests.map((subject) => (
          <StatusTag key={subject} label={getSyllabusLabel(subject)} />
        ))}
      </Row>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
  editButton: { marginHorizontal: -spacing.sm },
});
