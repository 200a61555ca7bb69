paths:
  /workouts:
    get:
      operationId: listWorkouts
      summary: List the caller's workouts, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of workouts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkoutPage' }
        default: { $ref: '#/components/responses/Error' }
  /workouts/{workoutId}:
    put:
      operationId: uploadWorkout
      summary: Store a finished workout and resolve its cells, points and XP.
      description: >-
        Idempotent by workoutId. When the upload overlaps a stored workout that takes precedence,
        the response is that workout, under its own id.
      x-max-body-bytes: 8388608
      x-exclude-request-body: true
      parameters:
        - $ref: '#/components/parameters/WorkoutId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkoutUpload' }
      responses:
        '200':
          description: The stored workout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Workout' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getWorkout
      summary: Get one of the caller's workouts.
      parameters:
        - $ref: '#/components/parameters/WorkoutId'
      responses:
        '200':
          description: The workout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Workout' }
        default: { $ref: '#/components/responses/Error' }
  /workouts/{workoutId}/feedback:
    put:
      operationId: saveWorkoutFeedback
      summary: Replace the perceived effort and pain of a workout.
      parameters:
        - $ref: '#/components/parameters/WorkoutId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkoutFeedback' }
      responses:
        '200':
          description: The updated workout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Workout' }
        default: { $ref: '#/components/responses/Error' }
  /workouts/{workoutId}/health:
    put:
      operationId: attachWorkoutHealth
      summary: Attach heart rate, steps and calories from the health store.
      description: Each value that is present replaces the stored one; values are never summed.
      x-max-body-bytes: 1048576
      parameters:
        - $ref: '#/components/parameters/WorkoutId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkoutHealth' }
      responses:
        '200':
          description: The updated workout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Workout' }
        default: { $ref: '#/components/responses/Error' }
  /workouts/{workoutId}/gpx:
    get:
      operationId: exportWorkoutGpx
      summary: Export the recorded fixes as GPX 1.1.
      parameters:
        - $ref: '#/components/parameters/WorkoutId'
      responses:
        '200':
          description: The GPX document.
          content:
            application/gpx+xml:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    WorkoutId:
      name: workoutId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    Fixes:
      type: object
      description: Raw GPS fixes as parallel arrays of equal length, in time order.
      required: [offsetMs, latitude, longitude, accuracyM]
      properties:
        offsetMs:
          type: array
          description: Time since the start, pauses included.
          maxItems: 100000
          items: { type: integer }
        latitude:
          type: array
          maxItems: 100000
          items: { type: number, format: double, minimum: -90, maximum: 90 }
        longitude:
          type: array
          maxItems: 100000
          items: { type: number, format: double, minimum: -180, maximum: 180 }
        accuracyM:
          type: array
          maxItems: 100000
          items: { type: number, format: double }
    WorkoutSource:
      type: string
      description: Origin of the distance. A workout without running has the source none.
      enum: [gps, treadmill, watch, none]
    WorkoutPause:
      type: object
      required: [startOffsetMs, endOffsetMs]
      properties:
        startOffsetMs: { type: integer, minimum: 0 }
        endOffsetMs: { type: integer, minimum: 0 }
    HeartRateSeries:
      type: object
      description: Heart-rate samples as parallel arrays of equal length.
      required: [offsetMs, bpm]
      properties:
        offsetMs:
          type: array
          description: Time since the start of the workout, pauses included.
          maxItems: 100000
          items: { type: integer }
        bpm:
          type: array
          maxItems: 100000
          items: { type: integer }
    WorkoutHealth:
      type: object
      properties:
        heartRate: { $ref: '#/components/schemas/HeartRateSeries' }
        steps: { type: integer, minimum: 0, maximum: 500000 }
        calories: { type: integer, minimum: 0, maximum: 50000 }
    PerformedBlock:
      type: object
      description: One block as performed, repeats expanded. A block never reached has equal offsets.
      required: [kind, startOffsetMs, endOffsetMs, plannedDurationSec]
      properties:
        kind: { type: string, enum: [run, strength, mobility] }
        role: { type: string, maxLength: 40, description: The role of the session's block. }
        zone: { type: string, maxLength: 40, description: The effort of the session's block. }
        startOffsetMs: { type: integer, minimum: 0 }
        endOffsetMs: { type: integer, minimum: 0 }
        plannedDurationSec: { type: integer, minimum: 0, maximum: 86400 }
        targetFastestPaceSecPerKm: { type: number, format: double, minimum: 0, maximum: 3600 }
        targetSlowestPaceSecPerKm: { type: number, format: double, minimum: 0, maximum: 3600 }
    PerformedSet:
      type: object
      description: One strength set. A hold on each side is sent as a left and a right set.
      required: [exerciseId, isDone]
      properties:
        exerciseId: { type: string, minLength: 1, maxLength: 80 }
        reps: { type: integer, minimum: 0, maximum: 1000 }
        holdSec: { type: integer, minimum: 0, maximum: 3600 }
        side: { type: string, enum: [left, right] }
        isDone: { type: boolean }
    WorkoutUpload:
      type: object
      required: [source, endedAt, elapsedMs, sentAt]
      properties:
        source: { $ref: '#/components/schemas/WorkoutSource' }
        sessionId: { type: string, format: uuid }
        endedAt:
          type: string
          format: date-time
          description: The end by the phone's clock. The start is endedAt minus elapsedMs.
        elapsedMs:
          type: integer
          minimum: 1
          maximum: 86400000
          description: Monotonic time from start to end, pauses included.
        sentAt:
          type: string
          format: date-time
          description: The phone's clock at this attempt. An offset above 2 minutes is corrected.
        fixes: { $ref: '#/components/schemas/Fixes' }
        hasMockedFixes: { type: boolean }
        distanceM:
          type: integer
          minimum: 0
          maximum: 500000
          description: Required for the sources treadmill and watch, ignored otherwise.
        pauses:
          type: array
          maxItems: 2000
          items: { $ref: '#/components/schemas/WorkoutPause' }
        blocks:
          type: array
          description: In time order. Fixes count only in run blocks; without blocks, throughout.
          maxItems: 300
          items: { $ref: '#/components/schemas/PerformedBlock' }
        sets:
          type: array
          maxItems: 300
          items: { $ref: '#/components/schemas/PerformedSet' }
        health: { $ref: '#/components/schemas/WorkoutHealth' }
    WorkoutFeedback:
      type: object
      properties:
        effort: { type: string, enum: [tooEasy, aboutRight, tooHard] }
        painArea: { $ref: '#/components/schemas/InjuryArea' }
        isPainSharp: { type: boolean }
        hasWarningSymptoms:
          type: boolean
          description: Chest pain or fainting, which pauses the plan.
    WorkoutSplit:
      type: object
      required: [distanceM, durationSec, paceSecPerKm]
      properties:
        distanceM: { type: number, format: double }
        durationSec: { type: number, format: double }
        paceSecPerKm: { type: number, format: double }
    WorkoutBlock:
      type: object
      required: [kind, plannedDurationSec, durationSec]
      properties:
        kind: { type: string, enum: [run, strength, mobility] }
        role: { type: string }
        zone: { type: string }
        plannedDurationSec: { type: integer }
        durationSec: { type: integer }
        distanceM: { type: integer }
        paceSecPerKm: { type: number, format: double }
        targetFastestPaceSecPerKm: { type: number, format: double }
        targetSlowestPaceSecPerKm: { type: number, format: double }
        verdict:
          type: string
          description: Present for a skipped block and for a measured block with a target.
          enum: [onTarget, tooFast, tooSlow, skipped]
    WorkoutCell:
      type: object
      required: [h3Index, outcome]
      properties:
        h3Index: { type: string }
        outcome:
          type: string
          description: >-
            captured was neutral, retaken was a rival's, refreshed was the caller's, saved was the
            caller's and at risk, superseded is held by a rival's later run.
          enum: [captured, retaken, refreshed, saved, superseded]
    WorkoutCellCounts:
      type: object
      required: [captured, retaken, refreshed, saved, superseded]
      properties:
        captured: { type: integer }
        retaken: { type: integer }
        refreshed: { type: integer }
        saved: { type: integer }
        superseded: { type: integer }
    WorkoutOverview:
      type: object
      required:
        - id
        - source
        - type
        - status
        - startedAt
        - endedAt
        - localDate
        - durationSec
        - runDurationSec
        - distanceM
        - setCount
        - xpEarned
        - cellCounts
      properties:
        id: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/WorkoutSource' }
        type:
          type: string
          description: The session's type; without a session, freeRun, strength or mobility.
        status: { type: string, enum: [finished, invalid] }
        sessionId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        localDate: { type: string, format: date }
        durationSec: { type: integer, description: Pauses excluded. }
        runDurationSec: { type: integer, description: The part of durationSec in run blocks. }
        distanceM: { type: integer }
        setCount: { type: integer, description: Finished strength sets. }
        paceSecPerKm: { type: number, format: double }
        avgHr: { type: integer }
        xpEarned: { type: integer }
        cellCounts: { $ref: '#/components/schemas/WorkoutCellCounts' }
        route: { type: string, description: Encoded polyline of precision 5. }
    WorkoutPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/WorkoutOverview' }
        nextCursor: { type: string }
    Workout:
      allOf:
        - $ref: '#/components/schemas/WorkoutOverview'
        - type: object
          required:
            - isCaloriesEstimated
            - isSessionCompleted
            - pointsEarned
            - cells
            - kmSplits
            - mileSplits
            - blocks
            - sets
            - feedback
          properties:
            invalidReason: { type: string, enum: [tooFast] }
            noCaptureReason:
              type: string
              description: Why a valid GPS workout captured nothing.
              enum: [mockedLocation, uploadedTooLate]
            maxHr: { type: integer }
            steps: { type: integer }
            calories: { type: integer }
            isCaloriesEstimated: { type: boolean }
            isSessionCompleted: { type: boolean }
            pointsEarned: { type: integer }
            cells:
              type: array
              description: In the order of the route.
              items: { $ref: '#/components/schemas/WorkoutCell' }
            kmSplits:
              type: array
              items: { $ref: '#/components/schemas/WorkoutSplit' }
            mileSplits:
              type: array
              items: { $ref: '#/components/schemas/WorkoutSplit' }
            blocks:
              type: array
              items: { $ref: '#/components/schemas/WorkoutBlock' }
            sets:
              type: array
              items: { $ref: '#/components/schemas/PerformedSet' }
            feedback: { $ref: '#/components/schemas/WorkoutFeedback' }
