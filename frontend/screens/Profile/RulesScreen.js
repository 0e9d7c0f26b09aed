import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { spacing } from '../../theme/metrics';

const SECTIONS = [
  { key: 'fees', icon: 'ticket', tone: 'primary' },
  { key: 'liveTest', icon: 'timer', tone: 'primary' },
  { key: 'ranking', icon: 'stats-chart', tone: 'success' },
  { key: 'prizes', icon: 'trophy', tone: 'warning' },
  { key: 'withdrawals', icon: 'wallet', tone: 'success' },
  { key: 'community', icon: 'people', tone: 'primary' },
];

/** The section that the `section` parameter names is listed first. */
export default function RulesScreen({ route }) {
  const { t } = useTranslation('profile');
  const isRequested = ({ key }) => key === route.params?.section;
  const sections = [...SECTIONS.filter(isRequested), ...SECTIONS.filter((section) => !isRequested(section))];
  return (
    <Screen title={t('rules.title')} offlineMessage={null}>
      <ScrollBody>
        {sections.map(({ key, icon, tone }) => (
          <ContentCard key={key}>
            <Row gap={spacing.md}>
              <IconTile icon={icon} tone={tone} />
              <AppText variant="section" role="heading">
                {t(`rules.${key}.title`)}
              </AppText>
            </Row>
            <AppText color="foregroundSecondary">{t(`rules.${key}.body`)}</AppText>
          </ContentCard>
        ))}
      </ScrollBody>
    </Screen>
  );
}
