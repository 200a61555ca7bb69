paths:
  /health-samples:
    post:
      operationId: importHealthSamples
      tags: [healthSample]
      summary: Store a batch from the phone's health store.
      description: >-
        Idempotent. A heart rate replaces the one stored for its instant, and a daily total replaces
        the one stored for its date; values are never summed.
      x-max-body-bytes: 1048576
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HealthSampleBatch' }
      responses:
        '204': { description: The batch is stored. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteHealthSamples
      tags: [healthSample]
      summary: Delete all of the caller's imported samples. Workouts keep their values.
      responses:
        '204': { description: The samples are deleted. }
        default: { $ref: '#/components/responses/Error' }
  /health-samples/days:
    get:
      operationId: listHealthDays
      tags: [healthSample]
      summary: Summarize the imported samples of the last seven local dates.
      responses:
        '200':
          description: The dates that have samples, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HealthDayList' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    HealthSampleBatch:
      type: object
      properties:
        heartRates:
          type: array
          maxItems: 5000
          items: { $ref: '#/components/schemas/HeartRateSample' }
        dailyTotals:
          type: array
          maxItems: 62
          items: { $ref: '#/components/schemas/DailyHealthTotal' }
    HeartRateSample:
      type: object
      required: [at, bpm, source]
      properties:
        at: { type: string, format: date-time }
        bpm: { type: integer, minimum: 30, maximum: 250 }
        source: { type: string, maxLength: 100, description: The app or device that measured it. }
    DailyHealthTotal:
      type: object
      description: The health store's own aggregate over all sources.
      required: [date]
      properties:
        date: { type: string, format: date }
        steps: { type: integer, minimum: 0, maximum: 500000 }
        calories: { type: integer, minimum: 0, maximum: 50000, description: Active kilocalories. }
    HealthDayList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/HealthDay' }
    HealthDay:
      type: object
      required: [date]
      properties:
        date: { type: string, format: date }
        steps: { type: integer }
        calories: { type: integer }
        minHr: { type: integer }
        maxHr: { type: integer }
