import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateComment } from '../../api/posts';
import ErrorNotice from '../../components/ErrorNotice';
import ComposerBar from './ComposerBar';
import useDraftForm from './useDraftForm';

export default function CommentComposer({ postId, inputRef, onSent }) {
  const { t } = useTranslation('community');
  const creation = useCreateComment(postId);
  const { form, createSubmitHandler } = useDraftForm(`comment:${postId}`, { text: '' });
  const { field } = useController({ control: form.control, name: 'text' });

  return (
    <>
      <ErrorNotice error={creation.error} />
      <ComposerBar
        ref={inputRef}
        label={t('comments.placeholder')}
        sendLabel={t('comments.send')}
        isSending={creation.isPending}
        value={field.value}
        onChangeText={field.onChange}
        onSend={createSubmitHandler(creation, onSent)}
      />
    </>
  );
}
