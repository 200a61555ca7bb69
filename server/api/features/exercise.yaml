paths:
  /exercises:
    get:
      operationId: listExercises
      tags: [exercise]
      summary: List the whole exercise catalogue, ordered by pattern and chain step.
      responses:
        '200':
          description: The catalogue. An exercise whose stored figure is malformed has no figure.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExerciseList' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ExerciseList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Exercise' }
    Exercise:
      type: object
      required:
        - id
        - name
        - pattern
        - chainStep
        - excludedAreas
        - equipment
        - dose
        - purpose
        - cues
        - commonMistake
      properties:
        id: { type: string, description: 'A slug, such as split-squat.' }
        name: { type: string }
        pattern: { $ref: '#/components/schemas/ExercisePattern' }
        chainStep:
          type: integer
          description: Position in the pattern, from 1. Strength patterns get harder with each step.
        excludedAreas:
          type: array
          description: Injury areas that rule the exercise out.
          items: { type: string }
        equipment:
          type: array
          description: Required equipment. Household props are not listed.
          items: { type: string }
        dose: { $ref: '#/components/schemas/ExerciseDose' }
        purpose: { type: string, description: What the exercise does for a runner. }
        cues:
          type: array
          minItems: 1
          items: { type: string }
        commonMistake: { type: string }
        figure: { $ref: '#/components/schemas/Figure' }
    ExercisePattern:
      type: string
      description: A strength movement pattern, or dynamic or static mobility.
      enum:
        - squat
        - lunge
        - hinge
        - hamstring
        - calf
        - hipAbduction
        - trunk
        - push
        - pull
        - balance
        - jump
        - dynamic
        - static
    ExerciseDose:
      type: object
      description: The suggested dose outside a plan. Exactly one of repCount and durationSec is set.
      required: [setCount, isPerSide]
      properties:
        setCount: { type: integer }
        repCount: { type: integer }
        durationSec: { type: integer }
        isPerSide: { type: boolean }
    Figure:
      type: object
      required: [start, end]
      properties:
        start: { $ref: '#/components/schemas/Pose' }
        end: { $ref: '#/components/schemas/Pose' }
    Pose:
      type: object
      description: >-
        Joint positions. An arm is shoulder, elbow and wrist; a leg is hip, knee, ankle and toe.
        In a side view the far limbs are drawn dimmed behind the body.
      required: [view, head, spine, nearArm, farArm, nearLeg, farLeg, props]
      properties:
        view: { type: string, enum: [side, front] }
        head: { $ref: '#/components/schemas/FigurePoint' }
        spine: { $ref: '#/components/schemas/FigurePolyline' }
        nearArm: { $ref: '#/components/schemas/FigurePolyline' }
        farArm: { $ref: '#/components/schemas/FigurePolyline' }
        nearLeg: { $ref: '#/components/schemas/FigurePolyline' }
        farLeg: { $ref: '#/components/schemas/FigurePolyline' }
        props:
          type: array
          items: { $ref: '#/components/schemas/FigureProp' }
    FigureProp:
      type: object
      required: [kind, points]
      properties:
        kind: { type: string, enum: [wall, chair, step, mat, towel, band, weight, arrow] }
        points: { $ref: '#/components/schemas/FigurePolyline' }
    FigurePolyline:
      type: array
      minItems: 2
      items: { $ref: '#/components/schemas/FigurePoint' }
    FigurePoint:
      type: array
      description: Centimetres to the right and above the floor.
      minItems: 2
      maxItems: 2
      items: { type: number, format: double }
