paths:
  /lessons:
    get:
      operationId: listLessons
      tags: [lesson]
      summary: List every published lesson with its full text, so that one response serves offline.
      responses:
        '200':
          description: The lessons in reading order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonList' }
        default: { $ref: '#/components/responses/Error' }
  /lessons/{lessonId}/completion:
    put:
      operationId: completeLesson
      tags: [lesson]
      summary: Mark a lesson done. Only the first call awards its XP.
      parameters:
        - name: lessonId
          in: path
          required: true
          schema: { type: string, pattern: '^[a-z0-9-]+$', maxLength: 80 }
      responses:
        '200':
          description: The completion.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LessonCompletion' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    LessonList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Lesson' }
    Lesson:
      type: object
      required: [id, topic, title, summary, body, readingMinutes, xp]
      properties:
        id: { type: string, description: 'A slug, such as find-your-cadence.' }
        topic: { type: string, description: 'A slug, such as cadence. Editors may add topics.' }
        title: { type: string }
        summary: { type: string }
        body: { type: string, description: Markdown. }
        drill: { type: string, description: Markdown steps to practise the lesson. }
        diagram: { $ref: '#/components/schemas/LessonDiagram' }
        videoUrl: { type: string, description: An HTTPS address. }
        readingMinutes: { type: integer }
        xp: { type: integer }
        completedAt: { type: string, format: date-time }
    LessonDiagram:
      type: object
      required: [svg, description]
      properties:
        svg: { type: string, description: An SVG document drawn for a dark background. }
        description: { type: string, description: The diagram's text alternative. }
    LessonCompletion:
      type: object
      required: [completedAt, xpEarned]
      properties:
        completedAt: { type: string, format: date-time }
        xpEarned: { type: integer, description: Zero if the lesson was already done. }
