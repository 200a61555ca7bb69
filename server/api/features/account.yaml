paths:
  /me:
    get:
      operationId: getMe
      tags: [account]
      summary: Get the caller's profile
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateMe
      tags: [account]
      summary: Change parts of the caller's profile
      description: >-
        Absent fields keep their values. Field errors include displayName taken, too_short,
        too_long or invalid; birthDate too_young or invalid; regionId not_found; goal.type
        requires_clearance; goal.targetDistance required or age_restricted; goal.raceDate in_past
        or too_large; trainingPreferences.longRunWeekday not_training_day; and required for each
        field that isOnboarded lacks.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MeUpdate' }
      responses:
        '200':
          description: The updated profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /me/anamnesis:
    put:
      operationId: updateAnamnesis
      tags: [account]
      summary: Replace the caller's health history
      description: >-
        A cardiac "yes" lowers a Fitness or Performance goal to Health. A new cardiac "yes" or
        pregnancy clears an earlier hasMedicalApproval.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnamnesisInput' }
      responses:
        '200':
          description: The updated profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /me/photo:
    put:
      operationId: uploadPhoto
      tags: [account]
      summary: Replace the caller's photo
      description: >-
        Takes a JPEG or PNG of at most 10 MB and 50 megapixels, and stores a square JPEG without
        metadata. Field errors are photo required, unsupported_format or too_large.
      x-max-body-bytes: 10551296
      x-exclude-request-body: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '200':
          description: The updated profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePhoto
      tags: [account]
      summary: Remove the caller's photo
      responses:
        '200':
          description: The updated profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{photoId}:
    get:
      operationId: getPhoto
      tags: [account]
      summary: Get a profile photo
      description: >-
        The id is random and changes with each upload, so image views need no token.
      security: []
      parameters:
        - { name: photoId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The photo.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportAccount
      tags: [account]
      summary: Export all of the caller's data
      responses:
        '200':
          description: The export.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion:
    post:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the caller's account
      description: >-
        A wrong password is the field error password incorrect.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /regions:
    get:
      operationId: searchRegions
      tags: [account]
      summary: Search regions by their name, country or cities
      x-rate-limit: search
      parameters:
        - name: query
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 100 }
      responses:
        '200':
          description: The 20 best matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegionList' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Region:
      type: object
      required: [id, name, countryCode, countryName, timeZone, latitude, longitude]
      properties:
        id: { type: string }
        name: { type: string }
        countryCode: { type: string }
        countryName: { type: string }
        timeZone: { type: string }
        latitude: { type: number, format: double }
        longitude: { type: number, format: double }
    RegionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Region' } }
    Sex: { type: string, enum: [female, male, other] }
    Units: { type: string, enum: [metric, imperial] }
    GoalType: { type: string, enum: [health, fitness, performance] }
    TargetDistance: { type: string, enum: [5k, 10k, 21k, 42k] }
    InjuryArea: { type: string, enum: [knee, calf, foot, hip, back, shin, shoulder] }
    Equipment: { type: string, enum: [band, weight] }
    UserGoal:
      type: object
      description: Performance requires targetDistance. Other goals ignore the three race fields.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/GoalType' }
        targetDistance: { $ref: '#/components/schemas/TargetDistance' }
        targetTimeSec: { type: integer, minimum: 600, maximum: 36000 }
        raceDate: { type: string, format: date }
    TrainingPreferences:
      type: object
      description: Weekdays are ISO, 1 for Monday. longRunWeekday is one of trainingWeekdays.
      required: [weeklyRunMinutes, longestRunMinutes, trainingWeekdays, longRunWeekday, equipment]
      properties:
        weeklyRunMinutes: { type: integer, minimum: 0, maximum: 1500 }
        longestRunMinutes: { type: integer, minimum: 0, maximum: 600 }
        trainingWeekdays:
          type: array
          minItems: 3
          maxItems: 6
          uniqueItems: true
          items: { type: integer, minimum: 1, maximum: 7 }
        longRunWeekday: { type: integer, minimum: 1, maximum: 7 }
        equipment:
          type: array
          maxItems: 2
          uniqueItems: true
          items: { $ref: '#/components/schemas/Equipment' }
    UserSettings:
      type: object
      required:
        [hasVoiceCues, hasTrainingReminders, hasInvasionAlerts, hasDecayReminders, hasSocialAlerts]
      properties: &settings
        hasVoiceCues: { type: boolean }
        hasTrainingReminders: { type: boolean }
        hasInvasionAlerts: { type: boolean }
        hasDecayReminders: { type: boolean }
        hasSocialAlerts: { type: boolean }
    UserSettingsUpdate:
      type: object
      properties: *settings
    ScreeningAnswers:
      type: object
      description: The seven PAR-Q topics. The first five are cardiac.
      required:
        - hasHeartCondition
        - hasChestPainOnExertion
        - hasChestPainAtRest
        - hasDizziness
        - takesHeartMedication
        - hasJointProblem
        - hasOtherReason
      properties:
        hasHeartCondition: { type: boolean }
        hasChestPainOnExertion: { type: boolean }
        hasChestPainAtRest: { type: boolean }
        hasDizziness: { type: boolean }
        takesHeartMedication: { type: boolean }
        hasJointProblem: { type: boolean }
        hasOtherReason: { type: boolean }
    AnamnesisInput:
      type: object
      description: Absent text and lists are stored as empty, and absent flags as false.
      required: [answers]
      properties:
        answers: { $ref: '#/components/schemas/ScreeningAnswers' }
        medications: { type: string, maxLength: 500 }
        injuries: { type: string, maxLength: 500 }
        injuryAreas:
          type: array
          maxItems: 7
          uniqueItems: true
          items: { $ref: '#/components/schemas/InjuryArea' }
        restingHr: { type: integer, minimum: 30, maximum: 130 }
        isPregnant: { type: boolean }
        takesBetaBlockers: { type: boolean }
        hasMedicalApproval: { type: boolean }
    Anamnesis:
      type: object
      required:
        - answers
        - medications
        - injuries
        - injuryAreas
        - isPregnant
        - takesBetaBlockers
        - hasMedicalApproval
        - clearedToExercise
        - updatedAt
      properties:
        answers: { $ref: '#/components/schemas/ScreeningAnswers' }
        medications: { type: string }
        injuries: { type: string }
        injuryAreas: { type: array, items: { $ref: '#/components/schemas/InjuryArea' } }
        restingHr: { type: integer }
        isPregnant: { type: boolean }
        takesBetaBlockers: { type: boolean }
        hasMedicalApproval: { type: boolean }
        clearedToExercise: { type: boolean }
        updatedAt: { type: string, format: date-time }
    Me:
      type: object
      description: Profile fields are absent until onboarding has set them.
      required:
        - id
        - email
        - isOnboarded
        - timeZone
        - units
        - settings
        - allowedGoals
        - allowedTargetDistances
        - allowsWeightLossWording
        - xp
        - premium
        - createdAt
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        isOnboarded: { type: boolean }
        displayName: { type: string }
        birthDate: { type: string, format: date }
        ageYears: { type: integer }
        sex: { $ref: '#/components/schemas/Sex' }
        heightCm: { type: integer }
        weightKg: { type: number, format: double }
        photoPath: { type: string, description: The photo's path under the API's address. }
        showName: { type: boolean }
        region: { $ref: '#/components/schemas/Region' }
        timeZone: { type: string }
        anamnesis: { $ref: '#/components/schemas/Anamnesis' }
        goal: { $ref: '#/components/schemas/UserGoal' }
        level: { type: integer, minimum: 1, maximum: 3 }
        allowedGoals: { type: array, items: { $ref: '#/components/schemas/GoalType' } }
        allowedTargetDistances:
          { type: array, items: { $ref: '#/components/schemas/TargetDistance' } }
        allowsWeightLossWording:
          type: boolean
          description: False under 18, in pregnancy, and below a BMI of 18.5.
        trainingPreferences: { $ref: '#/components/schemas/TrainingPreferences' }
        units: { $ref: '#/components/schemas/Units' }
        settings: { $ref: '#/components/schemas/UserSettings' }
        xp: { type: integer }
        premium: { $ref: '#/components/schemas/PremiumPlan' }
        premiumExpiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    MeUpdate:
      type: object
      properties:
        displayName:
          type: string
          description: 3 to 20 characters after trimming, unique without case.
          maxLength: 200
        birthDate: { type: string, format: date }
        sex: { $ref: '#/components/schemas/Sex' }
        heightCm: { type: integer, minimum: 120, maximum: 230 }
        weightKg: { type: number, format: double, minimum: 30, maximum: 250 }
        showName: { type: boolean }
        regionId: { type: string, minLength: 1, maxLength: 100 }
        timeZone:
          type: string
          description: An IANA name. When absent, a change of region sets the region's zone.
          maxLength: 64
        goal: { $ref: '#/components/schemas/UserGoal' }
        trainingPreferences: { $ref: '#/components/schemas/TrainingPreferences' }
        units: { $ref: '#/components/schemas/Units' }
        settings: { $ref: '#/components/schemas/UserSettingsUpdate' }
        isOnboarded:
          type: boolean
          description: >-
            True completes onboarding. It requires displayName, birthDate, sex, heightCm, weightKg,
            regionId, anamnesis, goal, trainingPreferences and showName. False changes nothing.
    PhotoUpload:
      type: object
      required: [photo]
      properties:
        photo: { type: string, format: binary }
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
    AccountExport:
      type: object
      required: [formatVersion, exportedAt, tables]
      properties:
        formatVersion: { type: integer }
        exportedAt: { type: string, format: date-time }
        tables:
          type: object
          description: The caller's rows, by table name.
          additionalProperties:
            type: array
            items: { type: object, additionalProperties: true }
