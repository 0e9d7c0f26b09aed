import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsSocketReady } from '../../api/chats';
import { useIsOnline } from '../../api/queryClient';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Divider from '../../components/Divider';
import { StackHeader } from '../../components/ScreenHeader';
import Touchable from '../../components/Touchable';
import { useIsTyping } from '../../stores/typingStore';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { getUserName } from '../../utils/labels';
import UserMenu from '../People/UserMenu';

function usePresence(chat) {
  const isSocketReady = useIsSocketReady();
  const isTyping = useIsTyping(chat.id);
  const isDeviceOnline = useIsOnline();
  if (!isDeviceOnline) return null;
  if (!isSocketReady) return 'connecting';
  if (isTyping) return 'typing';
  return chat.isOnline ? 'online' : null;
}

export default function ThreadHeader({ chat }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const presence = usePresence(chat);
  const { user } = chat;
  const viewProfile = () => navigation.navigate('UserProfile', { userId: user.id });
  const Identity = user.isDeleted ? View : Touchable;

  return (
    <>
      <StackHeader actions={!user.isDeleted && <UserMenu user={user} onViewProfile={viewProfile} />}>
        <Identity onPress={user.isDeleted ? undefined : viewProfile} style={styles.identity}>
          <Avatar user={user} />
          <View style={styles.text}>
            <AppText variant="section" role="heading" numberOfLines={1}>
              {getUserName(user)}
            </AppText>
            {presence && (
              <AppText variant="caption" color={presence === 'connecting' ? 'foregroundTertiary' : 'success'}>
                {t(`presence.${presence}`)}
              </AppText>
            )}
          </View>
        </Identity>
      </StackHeader>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
