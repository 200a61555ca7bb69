paths:
  /cells:
    get:
      operationId: getViewportCells
      summary: Get the owned cells of a viewport, or aggregates for a wide one.
      description: A viewport with west greater than east crosses the antimeridian.
      parameters:
        - name: north
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: south
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: east
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
        - name: west
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
        - name: maxCells
          in: query
          description: >-
            The response uses the finest resolution at which the viewport spans at most this many
            hexagons. The default is 5000.
          schema: { type: integer, minimum: 100, maximum: 5000 }
      responses:
        '200':
          description: Cells at resolution 9, aggregates otherwise.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ViewportCells' }
        default: { $ref: '#/components/responses/Error' }
  /cells/{h3Index}:
    get:
      operationId: getCell
      summary: Get the owner and dates of one resolution-9 cell.
      parameters:
        - name: h3Index
          in: path
          required: true
          schema: { type: string, maxLength: 16 }
      responses:
        '200':
          description: The cell.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CellDetail' }
        default: { $ref: '#/components/responses/Error' }
  /territory:
    get:
      operationId: getTerritory
      summary: Get the caller's totals, cells by expiry day and recent losses.
      responses:
        '200':
          description: The caller's territory.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Territory' }
        default: { $ref: '#/components/responses/Error' }
  /territory/keep-alive:
    get:
      operationId: getKeepAlive
      summary: Get the best way to save at-risk cells and regain lost ones.
      parameters:
        - name: sessionId
          in: query
          description: The session that the route must fit. The default is the next run of the plan.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The suggestion.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/KeepAlive' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MapPosition:
      type: object
      required: [latitude, longitude]
      properties:
        latitude: { type: number, format: double }
        longitude: { type: number, format: double }
    ViewportCell:
      type: object
      required: [h3Index, ownership]
      properties:
        h3Index: { type: string }
        ownership: { type: string, enum: [mine, rival] }
        daysLeft: { type: integer, description: Own cells only. 0 means that it fades today. }
        isAtRisk: { type: boolean, description: Own cells only. }
    CellAggregate:
      type: object
      required: [h3Index, mineCount, atRiskCount, rivalCount]
      properties:
        h3Index: { type: string }
        mineCount: { type: integer }
        atRiskCount: { type: integer }
        rivalCount: { type: integer, description: 0 in a viewport above 10000 square kilometres. }
    ViewportCells:
      type: object
      description: Neutral cells are absent. The result may extend beyond the viewport.
      required: [resolution, cells, aggregates]
      properties:
        resolution: { type: integer }
        cells:
          type: array
          items: { $ref: '#/components/schemas/ViewportCell' }
        aggregates:
          type: array
          items: { $ref: '#/components/schemas/CellAggregate' }
    CellDetail:
      type: object
      description: A rival's cell has no owner property when the rival is anonymous to the caller.
      required: [h3Index, ownership, isAtRisk, wasMine]
      properties:
        h3Index: { type: string }
        ownership: { type: string, enum: [mine, rival, neutral] }
        owner: { $ref: '#/components/schemas/Runner' }
        capturedOn: { type: string, format: date }
        expiresOn: { type: string, format: date }
        daysLeft: { type: integer, description: Calendar days until expiresOn. }
        isAtRisk: { type: boolean, description: Always false for a cell of a rival. }
        wasMine: { type: boolean, description: The caller lost this cell in the last 7 days. }
    CellExpiryDay:
      type: object
      description: The day on which the at-risk limit falls appears twice, split by isAtRisk.
      required: [date, daysLeft, firstExpiresAt, isAtRisk, h3Indexes]
      properties:
        date: { type: string, format: date }
        daysLeft: { type: integer }
        firstExpiresAt: { type: string, format: date-time }
        isAtRisk: { type: boolean }
        h3Indexes:
          type: array
          items: { type: string }
    LostCell:
      type: object
      required: [h3Index, cause, date]
      properties:
        h3Index: { type: string }
        cause: { type: string, enum: [faded, invaded] }
        date: { type: string, format: date }
    Territory:
      type: object
      required: [cellCount, atRiskCount, areaKm2, expiryDays, lostCells]
      properties:
        cellCount: { type: integer }
        atRiskCount: { type: integer }
        areaKm2: { type: number, format: double }
        center: { $ref: '#/components/schemas/MapPosition' }
        expiryDays:
          type: array
          description: Every owned cell, earliest expiry first.
          items: { $ref: '#/components/schemas/CellExpiryDay' }
        lostCells:
          type: array
          description: Cells lost in the last 7 days and not regained, newest first.
          items: { $ref: '#/components/schemas/LostCell' }
    KeepAliveTarget:
      type: object
      required: [h3Index, reason]
      properties:
        h3Index: { type: string }
        reason: { type: string, enum: [atRisk, lost] }
        daysLeft: { type: integer }
    KeepAliveRoute:
      type: object
      required: [workoutId, date, distanceM, route]
      properties:
        workoutId: { type: string, format: uuid }
        date: { type: string, format: date }
        distanceM: { type: integer }
        route: { type: string, description: Encoded polyline of precision 5. }
    KeepAliveSession:
      type: object
      required: [id, scheduledDate, distanceM]
      properties:
        id: { type: string, format: uuid }
        scheduledDate: { type: string, format: date }
        distanceM: { type: integer }
    KeepAlive:
      type: object
      required: [kind, atRiskCount, lostCount, targets]
      properties:
        kind:
          type: string
          description: >-
            run is a past route that fits the session; freeRun is a past route for a caller without
            a plan; walk is a past route short enough to walk;
            nearestCells is the group of cells nearest to the last start; none means nothing to do.
          enum: [run, freeRun, walk, nearestCells, none]
        atRiskCount: { type: integer, description: All at-risk cells of the caller. }
        lostCount: { type: integer, description: All recently lost cells of the caller. }
        firstExpiresOn: { type: string, format: date }
        lastExpiresOn: { type: string, format: date }
        targets:
          type: array
          description: The cells that the suggestion passes.
          items: { $ref: '#/components/schemas/KeepAliveTarget' }
        route: { $ref: '#/components/schemas/KeepAliveRoute' }
        session: { $ref: '#/components/schemas/KeepAliveSession' }
