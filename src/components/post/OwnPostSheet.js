import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletePostMutation } from '../../data/api/feed';
import { Card } from '../Card';
import { Confirmation } from '../Confirmation';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { showToast } from '../toast';
import { PostEditor } from './PostEditor';
import { SharePicture } from './SharePicture';

/**
 * What the author can do with a workout or badge: post or edit, share a picture, delete the post.
 * Mount it to open it.
 * @param {object} props
 * @param {{workout?: object, badge?: object}} props.content A post or a draft.
 * @param {string} [props.postId] Needed by the `menu` and `delete` steps.
 * @param {'menu' | 'create' | 'edit' | 'picture' | 'delete'} [props.initialStep]
 * @param {() => void} props.onClose
 * @param {() => void} [props.onDeleted]
 */
export function OwnPostSheet({ content, postId, initialStep = 'menu', onClose, onDeleted }) {
  const { t } = useTranslation('community');
  const [step, setStep] = useState(initialStep);
  const [deletePost, deletion] = useDeletePostMutation();
  const { workout, badge } = content;

  async function handleDelete() {
    const { error } = await deletePost({ postId });
    // A retry finds the post already deleted.
    if (!error || error.code === 'not_found') {
      onClose();
      onDeleted?.();
      showToast(t('ownPost.deleted'));
    }
  }

  return (
    <Sheet isVisible title={t(`ownPost.titles.${step}`)} onClose={onClose}>
      {step === 'menu' ? (
        <Card isList>
          <ListRow icon={Pencil} title={t('ownPost.titles.edit')} onPress={() => setStep('edit')} />
          {workout ? (
            <ListRow
              icon={ImageIcon}
              title={t('ownPost.titles.picture')}
              onPress={() => setStep('picture')}
            />
          ) : null}
          <ListRow
            isDestructive
            icon={Trash}
            title={t('ownPost.delete')}
            onPress={() => setStep('delete')}
          />
        </Card>
      ) : null}
      {step === 'create' || step === 'edit' ? (
        <PostEditor
          subject={workout ? 'workout' : 'badge'}
          subjectId={workout ? workout.id : badge.award.id}
          onSaved={onClose}
        />
      ) : null}
      {step === 'picture' ? <SharePicture workout={workout} /> : null}
      {step === 'delete' ? (
        <Confirmation
          isDestructive
          message={t(workout ? 'ownPost.deleteWorkoutMessage' : 'ownPost.deleteBadgeMessage')}
          confirmTitle={t('ownPost.delete')}
          isLoading={deletion.isLoading}
          error={deletion.error}
          onConfirm={handleDelete}
          onCancel={onClose}
        />
      ) : null}
    </Sheet>
  );
}
