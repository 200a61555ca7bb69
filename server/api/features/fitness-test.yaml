paths:
  /tests/eligibility:
    get:
      operationId: getTestEligibility
      summary: Get whether the caller may take a test now, and the guided warm-up.
      responses:
        '200':
          description: The eligibility.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestEligibility' }
        default: { $ref: '#/components/responses/Error' }
  /tests/{testId}:
    put:
      operationId: uploadTest
      summary: Measure a recorded test from its raw fixes.
      description: >-
        Idempotent by testId. Refused with test_not_allowed without medical clearance.
      x-max-body-bytes: 8388608
      x-exclude-request-body: true
      parameters:
        - $ref: '#/components/parameters/TestId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TestUpload' }
      responses:
        '200':
          description: The measured test, running if valid and discarded otherwise.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FitnessTest' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getTest
      summary: Get one of the caller's tests.
      parameters:
        - $ref: '#/components/parameters/TestId'
      responses:
        '200':
          description: The test.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FitnessTest' }
        default: { $ref: '#/components/responses/Error' }
  /tests/{testId}/save:
    post:
      operationId: saveTest
      summary: Save a measured test, which creates the first plan or changes the future paces.
      description: >-
        Idempotent. Refused with test_not_allowed, test_quota_used, test_discarded or
        test_confirmation_required.
      parameters:
        - $ref: '#/components/parameters/TestId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TestSaveRequest' }
      responses:
        '200':
          description: The completed test.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FitnessTest' }
        default: { $ref: '#/components/responses/Error' }
  /tests/{testId}/discard:
    post:
      operationId: discardTest
      summary: Discard a test that is not saved.
      parameters:
        - $ref: '#/components/parameters/TestId'
      responses:
        '200':
          description: The discarded test.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FitnessTest' }
        default: { $ref: '#/components/responses/Error' }
  /tests/{testId}/heart-rate:
    put:
      operationId: attachTestHeartRate
      summary: Replace the average heart rate of a test, once the health store has it.
      parameters:
        - $ref: '#/components/parameters/TestId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TestHeartRate' }
      responses:
        '200':
          description: The updated test.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FitnessTest' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    TestId:
      name: testId
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    TestType:
      type: string
      enum: [5min, 6min]
    TestEligibility:
      type: object
      required: [isEligible, hasPlan, warmUp]
      properties:
        isEligible: { type: boolean }
        reason: { type: string, enum: [notCleared, pregnant, symptoms, quotaUsed] }
        availableOn: { type: string, format: date, description: Present with quotaUsed. }
        hasPlan: { type: boolean }
        lastTest: { $ref: '#/components/schemas/TestSummary' }
        openTestId:
          type: string
          format: uuid
          description: The latest test, if it is neither saved nor discarded.
        warmUp:
          type: array
          items: { $ref: '#/components/schemas/SessionBlock' }
    TestUpload:
      type: object
      required: [type, endedAt, sentAt, fixes]
      properties:
        type: { $ref: '#/components/schemas/TestType' }
        endedAt: { type: string, format: date-time, description: The end by the phone's clock. }
        sentAt:
          type: string
          format: date-time
          description: The phone's clock at this attempt. An offset above 2 minutes is corrected.
        fixes: { $ref: '#/components/schemas/Fixes' }
        avgHr: { type: integer, minimum: 30, maximum: 250 }
    TestHeartRate:
      type: object
      required: [avgHr]
      properties:
        avgHr: { type: integer, minimum: 30, maximum: 250 }
    TestSaveRequest:
      type: object
      properties:
        isConfirmed:
          type: boolean
          description: Must be true when the test has requiresConfirmation.
    TestSummary:
      type: object
      required: [id, type, takenOn, masKmh]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TestType' }
        takenOn: { type: string, format: date }
        masKmh: { type: number, format: double }
    TrainingZone:
      type: object
      required: [effort, minPctMas, maxPctMas, pace]
      properties:
        effort: { $ref: '#/components/schemas/BlockEffort' }
        minPctMas: { type: integer }
        maxPctMas: { type: integer }
        pace: { $ref: '#/components/schemas/PaceRange' }
        previousPace: { $ref: '#/components/schemas/PaceRange' }
        heartRate: { $ref: '#/components/schemas/HeartRateRange' }
    FitnessTest:
      type: object
      required:
        [
          id,
          type,
          status,
          takenAt,
          distanceM,
          masKmh,
          vo2max,
          accurateFixPercent,
          requiresConfirmation,
          zones,
          predictions,
        ]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TestType' }
        status:
          type: string
          description: A test is running until it is saved (completed) or discarded.
          enum: [running, completed, discarded]
        invalidReason: { type: string, enum: [poorGps, tooSlow, tooFast] }
        takenAt: { type: string, format: date-time, description: The end of the test. }
        distanceM: { type: integer }
        masKmh: { type: number, format: double }
        vo2max: { type: number, format: double }
        avgHr: { type: integer }
        accurateFixPercent: { type: integer, description: Share of fixes within 20 m. }
        requiresConfirmation:
          type: boolean
          description: The MAS is more than 15 % above that of previousTest.
        previousTest: { $ref: '#/components/schemas/TestSummary' }
        zones:
          type: array
          description: Empty for an invalid test, as are the predictions.
          items: { $ref: '#/components/schemas/TrainingZone' }
        predictions:
          type: array
          items: { $ref: '#/components/schemas/RacePrediction' }
        assessment: { $ref: '#/components/schemas/TargetAssessment' }
