paths:
  /progress:
    get:
      operationId: getProgress
      tags: [progress]
      summary: Get the caller's tests, weekly totals and personal records.
      parameters:
        - $ref: '#/components/parameters/ProgressWeekCount'
      responses:
        '200':
          description: The progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Progress' }
        default: { $ref: '#/components/responses/Error' }
  /progress/insights:
    get:
      operationId: getProgressInsights
      tags: [progress]
      summary: Get the advanced charts. Refused with premium_required for a free runner.
      parameters:
        - $ref: '#/components/parameters/ProgressWeekCount'
      responses:
        '200':
          description: The insights.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProgressInsights' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ProgressWeekCount:
      name: weekCount
      in: query
      required: true
      description: Number of weeks, Monday to Sunday in the caller's time zone, ending with this one.
      schema: { type: integer, minimum: 1, maximum: 53 }
  schemas:
    Progress:
      type: object
      required: [tests, weeks, records, plannedDistanceM, hasWeightGoal, hasInsights]
      properties:
        tests:
          type: array
          description: Saved tests, oldest first, starting with the last one before the range.
          items: { $ref: '#/components/schemas/ProgressTest' }
        weeks:
          type: array
          description: Every week of the range, oldest first.
          items: { $ref: '#/components/schemas/ProgressWeek' }
        records:
          type: array
          description: The best efforts of all time, shortest distance first.
          items: { $ref: '#/components/schemas/PersonalRecord' }
        plannedDistanceM:
          type: integer
          description: The estimated distance of the current week's sessions.
        hasWeightGoal: { type: boolean, description: The caller is an adult with the Fitness goal. }
        hasInsights: { type: boolean, description: The caller may get the advanced charts. }
    ProgressTest:
      type: object
      required: [takenOn, masKmh, vo2max]
      properties:
        takenOn: { type: string, format: date }
        masKmh: { type: number, format: double }
        vo2max: { type: number, format: double }
    ProgressWeek:
      type: object
      required: [startDate, distanceM, durationSec, workoutCount, calories, xpEarned, totalXp]
      properties:
        startDate: { type: string, format: date }
        distanceM: { type: integer }
        durationSec: { type: integer }
        workoutCount: { type: integer }
        calories: { type: integer }
        easyRunHr:
          type: integer
          description: Mean heart rate of the easy runs, weighted by their duration.
        weightKg: { type: number, format: double, description: The last entry of the week. }
        xpEarned: { type: integer }
        totalXp: { type: integer, description: The total at the end of the week. }
    PersonalRecord:
      type: object
      required: [distance, paceSecPerKm, durationSec, achievedOn, workoutId]
      properties:
        distance: { type: string, enum: [1k, 5k, 10k, 21k, 42k] }
        paceSecPerKm: { type: number, format: double }
        durationSec: { type: integer }
        achievedOn: { type: string, format: date }
        workoutId: { type: string, format: uuid }
    ProgressInsights:
      type: object
      required: [weeks, zoneDurations, predictions]
      properties:
        weeks:
          type: array
          description: Every week of the range, oldest first.
          items: { $ref: '#/components/schemas/InsightWeek' }
        zoneDurations: { $ref: '#/components/schemas/ZoneDurations' }
        predictions:
          type: array
          description: Empty without a test.
          items: { $ref: '#/components/schemas/RacePrediction' }
    InsightWeek:
      type: object
      required:
        [
          startDate,
          plannedRunSec,
          runSec,
          trainingLoad,
          heldCellCount,
          gainedCellCount,
          lostCellCount,
        ]
      properties:
        startDate: { type: string, format: date }
        plannedRunSec: { type: integer, description: Optional sessions are left out. }
        runSec: { type: integer }
        trainingLoad: { type: integer }
        heldCellCount: { type: integer, description: Cells held at the end of the week. }
        gainedCellCount: { type: integer }
        lostCellCount: { type: integer, description: Cells that rivals took or that decayed. }
    ZoneDurations:
      type: object
      description: Time in each pace zone over the range.
      required: [recoverySec, easySec, tempoSec, thresholdSec, intervalsSec]
      properties:
        recoverySec: { type: integer }
        easySec: { type: integer }
        tempoSec: { type: integer }
        thresholdSec: { type: integer }
        intervalsSec: { type: integer }
