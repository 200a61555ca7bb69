paths:
  /pauses:
    post:
      operationId: pausePlan
      summary: Pause the plan from today, or replace the reason and end of the current pause.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PauseRequest' }
      responses:
        '200':
          description: The current pause.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanPause' }
        default: { $ref: '#/components/responses/Error' }
  /pauses/current/end:
    post:
      operationId: resumePlan
      summary: End the current pause and schedule the return from today.
      description: >-
        A pause for symptoms is refused with medical_clearance_required unless hasSeenDoctor is true.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResumeRequest' }
      responses:
        '204':
          description: The plan is not paused.
        default: { $ref: '#/components/responses/Error' }
  /check-ins:
    post:
      operationId: saveCheckIn
      summary: Store today's check-in and adapt the plan to it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckInRequest' }
      responses:
        '200':
          description: The advice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckInResult' }
        default: { $ref: '#/components/responses/Error' }
  /weights:
    get:
      operationId: getWeightLog
      summary: Get the weights of the last year, their trend and the weekly energy.
      responses:
        '200':
          description: The log.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeightLog' }
        default: { $ref: '#/components/responses/Error' }
  /weights/{date}:
    put:
      operationId: saveWeight
      summary: Store the weight of a date. The latest entry becomes the profile's weight.
      parameters:
        - $ref: '#/components/parameters/WeightDate'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WeightRequest' }
      responses:
        '200':
          description: The log.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeightLog' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteWeight
      summary: Delete the weight of a date.
      parameters:
        - $ref: '#/components/parameters/WeightDate'
      responses:
        '200':
          description: The log.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeightLog' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    WeightDate:
      name: date
      in: path
      required: true
      schema: { type: string, format: date }
  schemas:
    PauseRequest:
      type: object
      required: [reason]
      properties:
        reason: { type: string, enum: [illness, injury, travel, other] }
        endDate:
          type: string
          format: date
          description: The last paused day, within 90 days. Without it the pause is open.
    ResumeRequest:
      type: object
      properties:
        hasSeenDoctor: { type: boolean }
    PlanPause:
      type: object
      required: [reason, startDate]
      properties:
        reason: { type: string, enum: [illness, injury, travel, other, symptoms] }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
    CheckInRequest:
      type: object
      required: [hasWarningSymptoms]
      properties:
        energy: { type: string, enum: [low, okay, good] }
        painArea: { $ref: '#/components/schemas/InjuryArea' }
        isPainSharp: { type: boolean }
        hasWarningSymptoms:
          type: boolean
          description: Chest pain or fainting, which pauses the plan.
    CheckInResult:
      type: object
      required: [advice]
      properties:
        advice: { type: string, enum: [emergency, rest, painAdjusted, easeOff, keepGoing] }
    WeightRequest:
      type: object
      required: [weightKg]
      properties:
        weightKg: { type: number, format: double, minimum: 30, maximum: 250 }
    WeightEntry:
      type: object
      required: [date, weightKg, trendKg]
      properties:
        date: { type: string, format: date }
        weightKg: { type: number, format: double }
        trendKg: { type: number, format: double, description: Exponentially smoothed weight. }
    EnergyWeek:
      type: object
      required: [startDate, calories]
      properties:
        startDate: { type: string, format: date, description: Monday. }
        calories: { type: integer, description: Kilocalories of the week's workouts. }
    WeightLog:
      type: object
      required: [today, entries, energyWeeks, allowsWeightLossWording]
      properties:
        today: { type: string, format: date }
        entries:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/WeightEntry' }
        weeklyChangeKg:
          type: number
          format: double
          description: Slope over the last 4 weeks. Absent until entries span 7 days.
        energyWeeks:
          type: array
          description: The last 8 weeks, oldest first.
          items: { $ref: '#/components/schemas/EnergyWeek' }
        allowsWeightLossWording: { type: boolean }
