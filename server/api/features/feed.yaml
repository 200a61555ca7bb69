paths:
  /feed:
    get:
      operationId: listFeedPosts
      summary: Lists the posts of the viewer and their friends, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostList' }
        default: { $ref: '#/components/responses/Error' }
  /runners/{userId}/posts:
    parameters:
      - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: listRunnerPosts
      summary: Lists the posts of one runner that the viewer may see, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostList' }
        default: { $ref: '#/components/responses/Error' }
  /post-drafts/{subject}/{subjectId}:
    parameters:
      - {
          name: subject,
          in: path,
          required: true,
          schema: { $ref: '#/components/schemas/PostSubject' },
        }
      - { name: subjectId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getPostDraft
      summary: Returns what a post about one of the viewer's workouts or badge awards shows.
      responses:
        '200':
          description: The shared content, with the post if there is one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostDraft' }
        default: { $ref: '#/components/responses/Error' }
  /posts:
    put:
      operationId: savePost
      summary: Creates or changes the viewer's one post about a workout or badge award.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Error' }
  /posts/{postId}:
    parameters:
      - { name: postId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getPost
      summary: Returns a post that the viewer may see.
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePost
      summary: Deletes one of the viewer's posts with its likes and comments.
      responses:
        '204': { description: The post is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /posts/{postId}/like:
    parameters:
      - { name: postId, in: path, required: true, schema: { type: string, format: uuid } }
    put:
      operationId: likePost
      summary: Likes a post.
      responses:
        '204': { description: The viewer likes the post. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unlikePost
      summary: Removes the viewer's like.
      responses:
        '204': { description: The viewer does not like the post. }
        default: { $ref: '#/components/responses/Error' }
  /posts/{postId}/comments:
    parameters:
      - { name: postId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: listComments
      summary: Lists the comments of a post, oldest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of comments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createComment
      summary: Adds a comment. Repeating an id returns the stored comment.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentInput' }
      responses:
        '200':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Error' }
  /comments/{commentId}:
    parameters:
      - { name: commentId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: deleteComment
      summary: Deletes a comment by the viewer or on one of the viewer's posts.
      responses:
        '204': { description: The comment is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PostVisibility:
      type: string
      enum: [friends, public, private]
    PostSubject:
      type: string
      enum: [workout, badge]
    SharedWorkout:
      type: object
      description: The part of a workout that others may see. route and cells omit both ends.
      required:
        [id, type, distanceM, durationSec, runDurationSec, capturedCellCount, setCount, cells]
      properties:
        id: { type: string, format: uuid }
        type: { type: string, description: 'A session type, or freeRun.' }
        distanceM: { type: integer }
        durationSec: { type: integer }
        runDurationSec: { type: integer, description: The part of durationSec spent running. }
        capturedCellCount: { type: integer }
        setCount: { type: integer }
        route: { type: string, description: Encoded polyline. }
        cells:
          type: array
          items: { type: string }
    Post:
      type: object
      description: Has exactly one of workout and badge.
      required: [id, author, isOwn, text, visibility, createdAt, likeCount, isLiked, commentCount]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Runner' }
        isOwn: { type: boolean }
        text: { type: string }
        visibility: { $ref: '#/components/schemas/PostVisibility' }
        createdAt: { type: string, format: date-time }
        likeCount: { type: integer }
        isLiked: { type: boolean }
        commentCount: { type: integer }
        workout: { $ref: '#/components/schemas/SharedWorkout' }
        badge: { $ref: '#/components/schemas/Badge' }
    PostList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Post' }
        nextCursor: { type: string }
    PostDraft:
      type: object
      required: [allowedVisibilities]
      properties:
        allowedVisibilities:
          type: array
          items: { $ref: '#/components/schemas/PostVisibility' }
        workout: { $ref: '#/components/schemas/SharedWorkout' }
        badge: { $ref: '#/components/schemas/Badge' }
        post: { $ref: '#/components/schemas/Post' }
    PostInput:
      type: object
      required: [subject, subjectId, text]
      properties:
        subject: { $ref: '#/components/schemas/PostSubject' }
        subjectId: { type: string, format: uuid, description: A workout id or a badge award id. }
        text:
          type: string
          maxLength: 5000
          description: At most 280 grapheme clusters. maxLength bounds their code points.
        visibility: { $ref: '#/components/schemas/PostVisibility' }
    Comment:
      type: object
      required: [id, text, createdAt, isOwn]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Runner' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
        isOwn: { type: boolean }
    CommentList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Comment' }
        nextCursor: { type: string }
    CommentInput:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text:
          type: string
          maxLength: 5000
          description: From 1 to 500 grapheme clusters. maxLength bounds their code points.
