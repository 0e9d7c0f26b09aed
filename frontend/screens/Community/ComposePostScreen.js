import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreatePost } from '../../api/posts';
import FormTextField from '../../components/FormTextField';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import { showToast } from '../../stores/toastStore';
import DraftScreen from './DraftScreen';
import { parseWebUrl } from './LinkPreview';
import RichTextField from './RichTextField';
import SubjectField from './SubjectField';
import useDraftForm from './useDraftForm';

const MAX_LINK_LENGTH = 2000;

/** "ncert.nic.in" -> "https://ncert.nic.in" */
function completeLink(link) {
  const url = link.trim();
  if (url === '') return null;
  return /^[a-z]+:/i.test(url) ? url : `https://${url}`;
}

function buildPostBody({ link, subject, isResource }) {
  return { linkUrl: completeLink(link), subject, kind: isResource ? 'resource' : 'post' };
}

export default function ComposePostScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const creation = useCreatePost();
  const isResource = route.params?.isResource === true;
  const draft = useDraftForm('post', { text: '', image: null, link: '', subject: null, isResource });
  const { control } = draft.form;
  const { field: resourceField } = useController({ control, name: 'isResource' });
  const requireContent = (text, { image, link }) =>
    Boolean(text.trim() || image || link.trim()) || t('compose.empty');
  const checkLink = (link) =>
    !link.trim() || parseWebUrl(completeLink(link)) !== null || t('compose.invalidLink');

  function showPost(post) {
    showToast(t('compose.posted'));
    navigation.replace('PostDetail', { postId: post.id });
  }

  const options = (
    <>
      <FormTextField
        control={control}
        name="link"
        rules={{ validate: checkLink }}
        label={t('compose.link')}
        icon="link"
        placeholder="ncert.nic.in"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LINK_LENGTH}
      />
      <SubjectField control={control} />
      <RowGroup>
        <SwitchRow
          icon="book"
          tone="success"
          title={t('compose.resource')}
          subtitle={t('compose.resourceHint')}
          value={resourceField.value}
          onChange={resourceField.onChange}
        />
      </RowGroup>
    </>
  );

  return (
    <DraftScreen
      title={t('compose.title')}
      draft={draft}
      mutation={creation}
      submitLabel={t('compose.submit')}
      onSubmit={draft.createSubmitHandler(creation, showPost, buildPostBody)}
      options={options}
    >
      <RichTextField
        control={control}
        label={t('compose.text')}
        placeholder={t('compose.placeholder')}
        validate={requireContent}
      />
    </DraftScreen>
  );
}
