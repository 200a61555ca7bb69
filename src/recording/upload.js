import polyline from '@mapbox/polyline';
import { createSnapshot } from './snapshot';

/**
 * A finished recording that the server has not accepted yet.
 *
 * @typedef {object} Upload
 * @property {string} id
 * @property {'workout' | 'test'} kind
 * @property {'pending' | 'uploading' | 'refused' | 'uploaded'} status Only pending and refused are
 *   stored.
 * @property {object} body The WorkoutUpload or TestUpload without fixes, health data and `sentAt`.
 * @property {UploadFigures} figures
 * @property {import('../data/apiError').ApiError} [error] Why the last attempt failed.
 * @property {boolean} [isDelayed] It was not accepted right after the recording ended.
 * @property {string} [resultId] The server's id, which differs when another workout overlaps.
 *
 * @typedef {object} UploadFigures What the phone measured, to show until the server answers.
 * @property {string} [type]
 * @property {string} [title]
 * @property {boolean} [isTestWarmUp]
 * @property {string} startedAt
 * @property {number} durationSec
 * @property {number} runDurationSec
 * @property {number} distanceM
 * @property {string} [route] An encoded polyline.
 * @property {string[]} cells
 */

function toPerformedBlock({ block, startOffsetMs, endOffsetMs }) {
  return {
    kind: block.kind,
    role: block.role,
    zone: block.effort,
    startOffsetMs,
    endOffsetMs,
    plannedDurationSec: block.durationSec,
    targetFastestPaceSecPerKm: block.pace?.fastSecPerKm,
    targetSlowestPaceSecPerKm: block.pace?.slowSecPerKm,
  };
}

function listStrengthSets(progress) {
  return progress.exerciseBlocks
    .flatMap(block => (block && !block.isGuided ? block.exercises : []))
    .flatMap(({ prescription: { exerciseId }, sets }) =>
      sets.map(({ reps, holdSec, side, isDone }) => ({ exerciseId, reps, holdSec, side, isDone })),
    );
}

function buildWorkoutBody(recorder, elapsedMs, typedDistanceM) {
  const { plan, progress, stopwatch, hasMockedFixes } = recorder.getState();
  const isFreeRun = !plan.blocks[0].durationSec;
  return {
    source: plan.source,
    sessionId: plan.sessionId,
    elapsedMs,
    hasMockedFixes,
    distanceM: typedDistanceM,
    pauses: stopwatch.pauses,
    blocks: isFreeRun ? [] : recorder.listBlockIntervals().map(toPerformedBlock),
    sets: listStrengthSets(progress),
  };
}

/**
 * Describes a paused recorder for the upload queue. The recording ends where its last pause began.
 *
 * @param {import('../services/interfaces/device').Clock} clock
 * @param {import('./recorder').Recorder} recorder
 * @param {number} [typedDistanceM] The distance of a treadmill run.
 * @returns {Upload}
 */
export function createUpload(clock, recorder, typedDistanceM) {
  const { id, plan, stopwatch } = recorder;
  const { durationSec, runDurationSec, distanceM, route, cells } = createSnapshot(recorder);
  const elapsedMs = Math.max(stopwatch.getEndOffsetMs(), 1);
  const endedAtMs = clock.now() - Math.max(stopwatch.getOffsetMs() - elapsedMs, 0);
  const body =
    plan.kind === 'test'
      ? { type: plan.testType }
      : buildWorkoutBody(recorder, elapsedMs, typedDistanceM);
  const vertices = route.map(({ latitude, longitude }) => [latitude, longitude]);

  return {
    id,
    kind: plan.kind,
    status: 'pending',
    body: { ...body, endedAt: new Date(endedAtMs).toISOString() },
    figures: {
      type: plan.type,
      title: plan.title,
      isTestWarmUp: plan.isTestWarmUp,
      startedAt: new Date(endedAtMs - elapsedMs).toISOString(),
      durationSec,
      runDurationSec,
      distanceM: typedDistanceM ?? Math.round(distanceM),
      route: vertices.length > 1 ? polyline.encode(vertices) : undefined,
      cells,
    },
  };
}
