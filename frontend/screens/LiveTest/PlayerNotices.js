import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import { getServerTimeLowerBoundMs, useServerTimeSelector } from '../../services/serverClock';
import { dismissAnnouncement } from '../../stores/attemptRecord';
import { updateAttemptRecord, useAttemptRecord, useAttemptStore } from '../../stores/attemptStore';
import useIsDisconnected from './useIsDisconnected';

// The lower bound normally trails the estimate by half a round trip.
const UNCONFIRMED_END_MARGIN_MS = 3000;

export function AnnouncementNotice({ announcement, ...noticeProps }) {
  const { i18n } = useTranslation();
  const message = (i18n.language === 'hi' && announcement.textHi) || announcement.text;
  return <Notice icon="megaphone-outline" message={message} {...noticeProps} />;
}

export default function PlayerNotices({ test }) {
  const { t } = useTranslation('liveTest');
  const isDisconnected = useIsDisconnected();
  const hasSaveFailed = useAttemptStore((state) => state.hasSaveFailed);
  const announcement = useAttemptRecord(
    test.id,
    (record) => record.announcements[record.readAnnouncementCount],
  );
  const endMs = Date.parse(test.endAt);
  const isEndUnconfirmed = useServerTimeSelector(
    (nowMs) => nowMs >= endMs && getServerTimeLowerBoundMs() < endMs - UNCONFIRMED_END_MARGIN_MS,
  );

  return (
    <>
      {hasSaveFailed && <Notice isBanner tone="danger" message={t('player.saveFailed')} />}
      {isDisconnected && !hasSaveFailed && (
        <Notice isBanner tone="warning" icon="cloud-offline-outline" message={t('player.offline')} />
      )}
      {isEndUnconfirmed && (
        <Notice isBanner tone="danger" icon="alarm" message={t('player.endUnconfirmed')} />
      )}
      {announcement && (
        <AnnouncementNotice
          isBanner
          announcement={announcement}
          trailing={
            <IconButton
              icon="close"
              color="primaryForeground"
              label={t('player.dismissAnnouncement')}
              onPress={() => updateAttemptRecord(test.id, dismissAnnouncement)}
            />
          }
        />
      )}
    </>
  );
}
