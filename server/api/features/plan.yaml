paths:
  /home:
    get:
      operationId: getHome
      summary: Get the current week, the next session and the due prompts.
      responses:
        '200':
          description: The state of the training.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Error' }
  /plans/current:
    get:
      operationId: getCurrentPlan
      summary: Get the latest month with its sessions.
      responses:
        '200':
          description: The plan. Without one the code is plan_not_found.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Error' }
  /plans/walking:
    post:
      operationId: startWalkingPlan
      summary: Start the first month without a test. An existing plan is returned unchanged.
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Error' }
  /plans/repeat:
    post:
      operationId: repeatFirstMonth
      summary: Start month 1 again today, at the current paces. An active plan is returned unchanged.
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Error' }
  /plans/{planId}:
    get:
      operationId: getPlan
      summary: Get a month with its sessions.
      parameters:
        - $ref: '#/components/parameters/PlanId'
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Error' }
  /month-review:
    get:
      operationId: getMonthReview
      summary: Get the review of the latest month that has ended.
      responses:
        '200':
          description: The review. Without one the code is review_not_found.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthReview' }
        default: { $ref: '#/components/responses/Error' }
  /month-review/seen:
    put:
      operationId: markMonthReviewSeen
      summary: Remove the monthReview prompt.
      responses:
        '204':
          description: The prompt is removed.
        default: { $ref: '#/components/responses/Error' }
  /season-overview:
    get:
      operationId: getSeasonOverview
      summary: Get the phases and weekly volumes up to race day, or for three months.
      responses:
        '200':
          description: The overview. Without a plan the code is plan_not_found.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SeasonOverview' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    PlanId:
      name: planId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    PlanOverview:
      type: object
      required: [id, goal, level, monthIndex, startDate, endDate, status, weeklyRunSec, reasons]
      properties:
        id: { type: string, format: uuid }
        goal: { $ref: '#/components/schemas/GoalType' }
        level: { type: integer }
        monthIndex: { type: integer }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date, description: The last day of the month. }
        status:
          type: string
          description: A plan is completed while it has ended and has no successor.
          enum: [active, completed, superseded]
        weeklyRunSec: { type: integer, description: The mean weekly run volume. }
        basedOnTestId: { type: string, format: uuid }
        reasons:
          type: array
          items: { $ref: '#/components/schemas/PlanReason' }
    Plan:
      allOf:
        - $ref: '#/components/schemas/PlanOverview'
        - type: object
          required: [today, doneCount, plannedCount, sessions]
          properties:
            today: { type: string, format: date }
            doneCount: { type: integer }
            plannedCount: { type: integer, description: Optional sessions excluded. }
            previousPlanId: { type: string, format: uuid }
            nextPlanId: { type: string, format: uuid }
            sessions:
              type: array
              items: { $ref: '#/components/schemas/Session' }
    MonthOutline:
      type: object
      required: [monthIndex, weeklyRunSec, weeks]
      properties:
        monthIndex: { type: integer }
        weeklyRunSec: { type: integer }
        weeks:
          type: array
          description: The first four periods of 7 days.
          items: { $ref: '#/components/schemas/OutlineWeek' }
    OutlineWeek:
      type: object
      required: [runSec, isRecoveryWeek, sessionTypes]
      properties:
        phase: { $ref: '#/components/schemas/TrainingPhase' }
        runSec: { type: integer }
        isRecoveryWeek: { type: boolean }
        sessionTypes:
          type: array
          items: { $ref: '#/components/schemas/SessionType' }
    HomePrompt:
      type: object
      required: [kind]
      properties:
        kind:
          type: string
          enum:
            [afterTest, monthReview, screening, nextGoal, idle, firstTest, retest, checkIn, weighIn]
        dayCount:
          type: integer
          description: Days since the last activity (idle) or the last test (retest).
        sessionId:
          type: string
          format: uuid
          description: The test session whose remaining blocks are due (afterTest).
    HomeWeek:
      type: object
      required: [startDate, doneCount, plannedCount, sessions]
      properties:
        startDate: { type: string, format: date, description: Monday. }
        doneCount: { type: integer }
        plannedCount: { type: integer, description: Optional sessions excluded. }
        sessions:
          type: array
          items: { $ref: '#/components/schemas/Session' }
    Home:
      type: object
      required: [today, state, xp, streakWeeks, week, prompts]
      properties:
        today: { type: string, format: date, description: In the caller's time zone. }
        state:
          type: string
          description: locked means that the month has ended and the next needs premium.
          enum: [noPlan, active, paused, locked]
        xp: { type: integer }
        streakWeeks: { type: integer }
        masKmh: { type: number, format: double }
        plan: { $ref: '#/components/schemas/PlanOverview' }
        week: { $ref: '#/components/schemas/HomeWeek' }
        nextSession: { $ref: '#/components/schemas/Session' }
        pause: { $ref: '#/components/schemas/PlanPause' }
        lockedMonth: { $ref: '#/components/schemas/MonthOutline' }
        prompts:
          type: array
          description: Most important first.
          items: { $ref: '#/components/schemas/HomePrompt' }
    MonthReview:
      type: object
      required:
        [
          plan,
          doneCount,
          plannedCount,
          completionPercent,
          runSec,
          distanceM,
          longestRunSec,
          weeks,
          reasons,
          nextMonth,
          isLocked,
        ]
      properties:
        plan: { $ref: '#/components/schemas/PlanOverview' }
        doneCount: { type: integer }
        plannedCount: { type: integer }
        completionPercent: { type: integer }
        runSec: { type: integer, description: 'Recorded during the month, free runs included.' }
        distanceM: { type: integer }
        longestRunSec: { type: integer }
        startMasKmh: { type: number, format: double }
        endMasKmh: { type: number, format: double }
        weeks:
          type: array
          items: { $ref: '#/components/schemas/ReviewWeek' }
        reasons:
          type: array
          description: Why the volume changes.
          items: { $ref: '#/components/schemas/PlanReason' }
        nextMonth: { $ref: '#/components/schemas/MonthOutline' }
        isLocked: { type: boolean }
    ReviewWeek:
      type: object
      description: A period of 7 days from the month's start; the last one may be shorter.
      required: [doneCount, plannedCount]
      properties:
        doneCount: { type: integer }
        plannedCount: { type: integer }
    RacePrediction:
      type: object
      required: [distance, distanceM, timeSec, fastSec, slowSec]
      properties:
        distance: { $ref: '#/components/schemas/TargetDistance' }
        distanceM: { type: number, format: double }
        timeSec: { type: integer }
        fastSec: { type: integer }
        slowSec: { type: integer }
    TargetAssessment:
      type: object
      required: [distance, currentSec, projectedSec, isDateTooNear]
      properties:
        distance: { $ref: '#/components/schemas/TargetDistance' }
        targetTimeSec: { type: integer }
        raceDate: { type: string, format: date }
        verdict:
          type: string
          description: Absent without a target time.
          enum: [realistic, ambitious, outOfReach]
        currentSec: { type: integer }
        projectedSec: { type: integer, description: A realistic time on race day. }
        isDateTooNear: { type: boolean }
        earliestRaceDate: { type: string, format: date }
    TrainingWeek:
      type: object
      required: [startDate, phase, runSec, longestRunSec, isRecoveryWeek, hasRace]
      properties:
        startDate: { type: string, format: date, description: Monday. }
        phase: { $ref: '#/components/schemas/TrainingPhase' }
        runSec: { type: integer }
        longestRunSec: { type: integer }
        isRecoveryWeek: { type: boolean }
        hasRace: { type: boolean }
    SeasonOverview:
      type: object
      required: [today, weeks, zones, predictions]
      properties:
        today: { type: string, format: date }
        masKmh: { type: number, format: double }
        weeks:
          type: array
          items: { $ref: '#/components/schemas/TrainingWeek' }
        zones:
          type: array
          description: Empty without a test, as are the predictions.
          items: { $ref: '#/components/schemas/TrainingZone' }
        predictions:
          type: array
          items: { $ref: '#/components/schemas/RacePrediction' }
        assessment: { $ref: '#/components/schemas/TargetAssessment' }
