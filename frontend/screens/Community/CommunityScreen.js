import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Screen from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import SegmentedControl from '../../components/SegmentedControl';
import { spacing } from '../../theme/metrics';
import ForumPanel from '../Forum/ForumPanel';
import PeoplePanel from '../People/PeoplePanel';
import FeedPanel from './FeedPanel';
import SearchButton from './SearchButton';
import SuspensionGuard from './SuspensionGuard';

const SECTIONS = [
  { name: 'feed', Panel: FeedPanel, collection: 'posts' },
  { name: 'forum', Panel: ForumPanel, collection: 'questions' },
  { name: 'people', Panel: PeoplePanel, collection: 'people' },
];

export default function CommunityScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { name, Panel, collection } =
    SECTIONS.find((section) => section.name === route.params?.section) ?? SECTIONS[0];

  return (
    <Screen
      header={<TabHeader title={t('tabs.Community')} actions={<SearchButton collection={collection} />} />}
    >
      <View style={styles.controls}>
        <SegmentedControl
          options={SECTIONS.map((section) => ({ value: section.name, label: t(`sections.${section.name}`) }))}
          value={name}
          onChange={(section) => navigation.setParams({ section })}
        />
        <SuspensionGuard />
      </View>
      <Panel />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
});
