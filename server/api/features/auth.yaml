paths:
  /auth/signup:
    post:
      operationId: signUp
      tags: [auth]
      summary: Send a verification code to a new address
      description: >-
        The answer is the same whether or not the address has an account. Field errors are email
        invalid, and password too_short or too_long (over 72 bytes). Repeating the request within
        60 s sends no second mail.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '204': { description: Accepted. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyEmail
      tags: [auth]
      summary: Confirm the address and sign in
      description: >-
        A code is valid for 15 minutes and 5 tries, and only with the password of its own sign-up.
        Fails with 400 invalid_code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerificationRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthTokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/resend:
    post:
      operationId: resendVerificationCode
      tags: [auth]
      summary: Replace the verification code of a sign-up
      description: >-
        Fails with 429 rate_limited and Retry-After within 60 s of the previous mail to the
        address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '204': { description: Accepted. }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: logIn
      tags: [auth]
      summary: Sign in
      description: >-
        Fails with 400 invalid_credentials, or 403 email_not_verified for a pending sign-up.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthTokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Renew the access token
      description: >-
        Safe to repeat. Fails with 401 unauthorized once the session is revoked.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: The session with a new access token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthTokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logOut
      tags: [auth]
      summary: Revoke a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: The session no longer exists. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Send a password reset code
      description: >-
        The answer is the same whether or not the address has an account. Fails with 429
        rate_limited and Retry-After within 60 s of the previous request.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204': { description: Accepted. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [auth]
      summary: Set a new password and sign in
      description: >-
        Revokes every other session. Fails with 400 invalid_code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthTokens' }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      tags: [auth]
      summary: Change the password
      description: >-
        Revokes every other session. A wrong password is the field error currentPassword
        incorrect.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: Changed. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    EmailAddress:
      type: string
      description: Trimmed and compared without case.
      minLength: 1
      maxLength: 254
    Password:
      type: string
      minLength: 1
      maxLength: 256
    NewPassword:
      type: string
      description: From 8 characters to 72 bytes of UTF-8.
      minLength: 8
      maxLength: 72
    EmailCode:
      type: string
      description: Six digits. White space is ignored.
      minLength: 1
      maxLength: 20
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { $ref: '#/components/schemas/Password' }
    SignUpRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { $ref: '#/components/schemas/NewPassword' }
    VerificationRequest:
      type: object
      required: [email, password, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { $ref: '#/components/schemas/Password' }
        code: { $ref: '#/components/schemas/EmailCode' }
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 200 }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, newPassword]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { $ref: '#/components/schemas/EmailCode' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    AuthTokens:
      type: object
      required: [userId, accessToken, refreshToken]
      properties:
        userId: { type: string, format: uuid }
        accessToken:
          type: string
          description: A JWT that is valid for one hour. On a 401, refresh once and retry.
        refreshToken:
          type: string
          description: Valid until it is revoked or has gone unused for a year.
