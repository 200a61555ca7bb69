import { skipToken } from '@reduxjs/toolkit/query';
import { useGetWorkoutQuery } from '../../data/api/workout';
import { useLatestUpload } from '../../data/useUploads';

/**
 * Returns a prompt to rate the latest session if its upload was delayed, as its summary could not
 * ask at the finish. Otherwise returns null.
 */
export function useFeedbackPrompt() {
  const upload = useLatestUpload();
  const workoutId = upload?.isDelayed && upload.body.sessionId ? upload.resultId : undefined;
  const { currentData: workout } = useGetWorkoutQuery(workoutId ? { workoutId } : skipToken);
  const isUnrated = workout?.status === 'finished' && !workout.feedback.effort;
  return isUnrated ? { kind: 'feedback', workoutId } : null;
}
