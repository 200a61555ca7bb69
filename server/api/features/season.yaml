paths:
  /ranking:
    get:
      operationId: getRanking
      summary: Returns a page of a season's ranking and the viewer's own standing.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: month
          in: query
          description: The YYYY-MM of a season in which the viewer scored. Defaults to the current one.
          schema: { type: string, maxLength: 7, pattern: '^\d{4}-\d{2}$' }
        - name: scope
          in: query
          schema: { $ref: '#/components/schemas/RankingScope' }
      responses:
        '200':
          description: The ranking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ranking' }
        default: { $ref: '#/components/responses/Error' }
  /seasons:
    get:
      operationId: listPastSeasons
      summary: Lists the ended seasons in which the viewer scored, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of seasons.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PastSeasonList' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    RankingScope:
      type: string
      description: The friends scope ranks the viewer and their friends in any region.
      enum: [region, friends]
    Season:
      type: object
      required: [regionName, month, endsAt, daysLeft]
      properties:
        regionName: { type: string }
        month: { type: string, description: YYYY-MM in the time zone of the region. }
        endsAt: { type: string, format: date-time }
        daysLeft:
          type: integer
          description: Calendar days left, today included. Zero once the season has ended.
    RankingEntry:
      type: object
      required: [rank, points, cellCount, isViewer]
      properties:
        rank: { type: integer }
        points: { type: integer }
        cellCount: { type: integer, description: Cells captured or retaken in the season. }
        isViewer: { type: boolean }
        runner: { $ref: '#/components/schemas/Runner' }
    RankingStanding:
      type: object
      description: The viewer's own row. rank is absent until the viewer has scored.
      required: [runner, points, cellCount]
      properties:
        runner: { $ref: '#/components/schemas/Runner' }
        rank: { type: integer }
        points: { type: integer }
        cellCount: { type: integer }
        pointsToNextRank: { type: integer, description: Points needed to pass the runner above. }
        pointsToBadge: { type: integer, description: Points needed to enter the top 10. }
    Ranking:
      type: object
      required: [season, standing, items]
      properties:
        season: { $ref: '#/components/schemas/Season' }
        standing: { $ref: '#/components/schemas/RankingStanding' }
        items:
          type: array
          items: { $ref: '#/components/schemas/RankingEntry' }
        nextCursor: { type: string }
    PastSeason:
      type: object
      required: [regionName, month, points]
      properties:
        regionName: { type: string }
        month: { type: string }
        points: { type: integer }
        rank: { type: integer, description: Absent until the season is frozen. }
    PastSeasonList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PastSeason' }
        nextCursor: { type: string }
