import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPostDraftQuery, useSavePostMutation } from '../../data/api/feed';
import { formatError } from '../../format/error';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { QueryView } from '../QueryView';
import { SegmentedControl } from '../SegmentedControl';
import { SkeletonRows } from '../Skeleton';
import { TextField } from '../TextField';
import { showToast } from '../toast';
import { SharedContent } from './SharedContent';
import { MAX_POST_LENGTH, measureText } from './textLength';
import { useUnsentText } from './useUnsentText';

const PREVIEW_ROUTE_HEIGHT = 120;

function PostForm({ subject, subjectId, draft, onSaved }) {
  const { t } = useTranslation('community');
  const { isLargeText, isNarrow } = useTheme();
  const { text, setText, clearText } = useUnsentText(`post/${subjectId}`, draft.post?.text);
  const [chosenVisibility, setVisibility] = useState();
  const [savePost, { error, isLoading }] = useSavePostMutation();

  const savedVisibility = draft.allowedVisibilities.find(value => value === draft.post?.visibility);
  const visibility = chosenVisibility ?? savedVisibility ?? 'friends';
  const measure = measureText(text, MAX_POST_LENGTH);
  const visibilityHints = [t(`visibility.${visibility}.hint`)];
  if (draft.workout?.route && visibility !== 'private') {
    visibilityHints.push(t('editor.routeHint'));
  }

  async function handleSave() {
    const result = await savePost({ postInput: { subject, subjectId, text, visibility } });
    if (!result.error) {
      clearText();
      onSaved();
      showToast(t(draft.post ? 'editor.updated' : 'editor.posted'));
    }
  }

  return (
    <>
      <TextField
        multiline
        label={t('editor.text')}
        placeholder={t('editor.placeholder')}
        value={text}
        hint={t('editor.length', { length: measure.length, maxLength: MAX_POST_LENGTH })}
        error={measure.error}
        onChangeText={setText}
      />
      {isNarrow || isLargeText ? null : (
        <SharedContent content={draft} routeHeight={PREVIEW_ROUTE_HEIGHT} />
      )}
      <Field label={t('editor.audience')} hint={visibilityHints.join(' ')}>
        <SegmentedControl
          label={t('editor.audience')}
          options={draft.allowedVisibilities.map(value => ({
            value,
            label: t(`visibility.${value}.label`),
          }))}
          value={visibility}
          onChange={setVisibility}
        />
      </Field>
      {error ? <Notice tone="danger" message={formatError(error)} /> : null}
      <Button
        title={t(draft.post ? 'save' : 'editor.post')}
        isDisabled={Boolean(measure.error)}
        isLoading={isLoading}
        onPress={handleSave}
      />
    </>
  );
}

/**
 * The form that creates or changes the post about a workout or a badge award.
 * @param {{subject: 'workout' | 'badge', subjectId: string, onSaved: () => void}} props
 */
export function PostEditor({ subject, subjectId, onSaved }) {
  const draftQuery = useGetPostDraftQuery({ subject, subjectId });
  return (
    <QueryView query={draftQuery} skeleton={<SkeletonRows count={3} height={96} />}>
      {draft => (
        <PostForm subject={subject} subjectId={subjectId} draft={draft} onSaved={onSaved} />
      )}
    </QueryView>
  );
}
