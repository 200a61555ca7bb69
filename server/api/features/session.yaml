paths:
  /sessions/{sessionId}:
    get:
      operationId: getSession
      summary: Get a session with its paces, lesson and reasons.
      parameters:
        - $ref: '#/components/parameters/SessionId'
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{sessionId}/move-options:
    get:
      operationId: listMoveOptions
      summary: Check the days around a planned session as destinations of a move.
      parameters:
        - $ref: '#/components/parameters/SessionId'
      responses:
        '200':
          description: The days in date order, without the current one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MoveOptionList' }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{sessionId}/move:
    post:
      operationId: moveSession
      summary: Move a session to a date, or swap it with the planned session of that date.
      parameters:
        - $ref: '#/components/parameters/SessionId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MoveRequest' }
      responses:
        '200':
          description: The outcome. A refused move changes nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MoveResult' }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{sessionId}/skip:
    put:
      operationId: skipSession
      summary: Skip a planned session. Its work is not rescheduled.
      parameters:
        - $ref: '#/components/parameters/SessionId'
      responses:
        '200':
          description: The skipped session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: restoreSession
      summary: Make a skipped session planned again.
      parameters:
        - $ref: '#/components/parameters/SessionId'
      responses:
        '200':
          description: The planned session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /routines:
    get:
      operationId: listRoutines
      summary: List the routines outside the plan, fitted to the caller's level and injuries.
      responses:
        '200':
          description: The routines.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoutineList' }
        default: { $ref: '#/components/responses/Error' }
  /exercises/{exerciseId}/alternatives:
    get:
      operationId: listExerciseAlternatives
      summary: List the replacements for an exercise that suit the caller's injuries and equipment.
      parameters:
        - $ref: '#/components/parameters/ReplacedExerciseId'
      responses:
        '200':
          description: The alternatives with their doses.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrescribedExerciseList' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    SessionId:
      name: sessionId
      in: path
      required: true
      schema: { type: string, format: uuid }
    ReplacedExerciseId:
      name: exerciseId
      in: path
      required: true
      schema: { type: string, maxLength: 80 }
  schemas:
    PlanReason:
      type: object
      description: A decision of the planner. The app turns the code and params into a sentence.
      required: [code]
      properties:
        code: { type: string }
        params: { type: object, additionalProperties: true }
    SessionType:
      type: string
      enum: [easy, long, tempo, threshold, intervals, runWalk, walk, strength, mobility, test, race]
    TrainingPhase:
      type: string
      enum: [foundation, base, build, peak, taper, recovery, return]
    BlockEffort:
      type: string
      enum: [walk, easy, tempo, threshold, intervals, strides, maximal, race]
    PaceRange:
      type: object
      required: [slowSecPerKm, fastSecPerKm]
      properties:
        slowSecPerKm: { type: number, format: double }
        fastSecPerKm: { type: number, format: double }
    HeartRateRange:
      type: object
      required: [minBpm, maxBpm]
      properties:
        minBpm: { type: integer }
        maxBpm: { type: integer }
    PrescribedExercise:
      type: object
      description: Has either minReps and maxReps, or holdSec.
      required: [exerciseId, sets, restSec, isPerSide]
      properties:
        exerciseId: { type: string }
        sets: { type: integer }
        minReps: { type: integer }
        maxReps: { type: integer }
        holdSec: { type: integer }
        restSec: { type: integer }
        isPerSide: { type: boolean }
        lastSetAmounts:
          type: array
          description: Repetitions or seconds of each set when the caller last did the exercise.
          items: { type: integer }
    PrescribedExerciseList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PrescribedExercise' }
    SessionBlock:
      type: object
      description: One step of the timeline, repeats expanded. A run without a pace goes by feel.
      required: [kind, role, durationSec]
      properties:
        kind: { type: string, enum: [run, strength, mobility] }
        role: { type: string, enum: [warmUp, main, work, recovery, coolDown] }
        durationSec: { type: integer }
        distanceM: { type: number, format: double, description: Only on the block of a race. }
        effort: { $ref: '#/components/schemas/BlockEffort' }
        intensityPctMas: { type: integer }
        minPctMas: { type: integer }
        maxPctMas: { type: integer }
        pace: { $ref: '#/components/schemas/PaceRange' }
        heartRate: { $ref: '#/components/schemas/HeartRateRange' }
        repeatNumber: { type: integer, description: From 1 to repeatCount. }
        repeatCount: { type: integer }
        exercises:
          type: array
          items: { $ref: '#/components/schemas/PrescribedExercise' }
    SessionLesson:
      type: object
      required: [id, title, readingMinutes, xp, isDone]
      properties:
        id: { type: string }
        title: { type: string }
        readingMinutes: { type: integer }
        xp: { type: integer }
        isDone: { type: boolean }
    RaceSplit:
      type: object
      required: [distanceM, elapsedSec, paceSecPerKm]
      properties:
        distanceM: { type: number, format: double }
        elapsedSec: { type: integer }
        paceSecPerKm: { type: number, format: double }
    Session:
      type: object
      required:
        [
          id,
          planId,
          scheduledDate,
          type,
          format,
          phase,
          status,
          isRecoveryWeek,
          isOptional,
          isEditable,
          durationSec,
          runSec,
          distanceM,
          blocks,
          reasons,
        ]
      properties:
        id: { type: string, format: uuid }
        planId: { type: string, format: uuid }
        scheduledDate: { type: string, format: date }
        movedFromDate: { type: string, format: date }
        type: { $ref: '#/components/schemas/SessionType' }
        format: { type: string, description: 'The structure, such as cruiseIntervals.' }
        phase: { $ref: '#/components/schemas/TrainingPhase' }
        status:
          type: string
          description: A planned session whose date has passed is missed.
          enum: [planned, done, skipped, missed]
        isRecoveryWeek: { type: boolean }
        isOptional: { type: boolean }
        isEditable:
          type: boolean
          description: The session is in the active plan and not done, so it can be moved or skipped.
        runWalkStage: { type: integer }
        durationSec: { type: integer }
        runSec: { type: integer }
        distanceM: { type: integer, description: Estimated from the paces. }
        blocks:
          type: array
          items: { $ref: '#/components/schemas/SessionBlock' }
        reasons:
          type: array
          description: The purpose first, then what changed the session.
          items: { $ref: '#/components/schemas/PlanReason' }
        workoutId: { type: string, format: uuid, description: Only in getSession. }
        lesson: { $ref: '#/components/schemas/SessionLesson' }
        raceSplits:
          type: array
          description: Only in getSession, as is lesson.
          items: { $ref: '#/components/schemas/RaceSplit' }
    MoveRequest:
      type: object
      required: [date]
      properties:
        date: { type: string, format: date }
    MoveOption:
      type: object
      required: [date, isAllowed]
      properties:
        date: { type: string, format: date }
        isAllowed: { type: boolean }
        reason: { $ref: '#/components/schemas/PlanReason' }
        swapSession: { $ref: '#/components/schemas/Session' }
    MoveOptionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/MoveOption' }
    MoveResult:
      type: object
      required: [isMoved]
      properties:
        isMoved: { type: boolean }
        reason: { $ref: '#/components/schemas/PlanReason' }
        betterDate: { type: string, format: date }
    Routine:
      type: object
      required: [id, type, durationSec, blocks]
      properties:
        id: { type: string, enum: [runnerStrength, legs, core, warmUp, stretch] }
        type: { $ref: '#/components/schemas/SessionType' }
        durationSec: { type: integer }
        blocks:
          type: array
          items: { $ref: '#/components/schemas/SessionBlock' }
    RoutineList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Routine' }
