openapi: 3.0.3
info:
  title: Matwell API
  version: 1.0.0
  description: Sign-in by e-mail code, account deletion, exercise media and the public pages.
servers:
  - url: /
security: []

paths:
  /auth/code:
    post:
      operationId: requestCode
      summary: Mail a 6-digit code
      description: >-
        The code is valid once and for 10 minutes. An address has at most three live codes, and a
        sign-in voids them all. The response is the same whether or not an account exists.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: The mail server accepted the mail. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a code for tokens
      description: >-
        Creates the account on first use. A wrong or expired code is a 400 with `invalid_code`.
        The fifth failure voids the codes and locks the e-mail for 15 minutes (429, `email_locked`).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
        default: { $ref: '#/components/responses/Error' }

  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotate the refresh token
      description: >-
        A retry with the previous token returns the same pair for 15 minutes while that pair is
        unused, and for 2 minutes once its access token is in use. Any other reuse of a rotated
        token revokes its family.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200': { $ref: '#/components/responses/Tokens' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke the token family
      description: Succeeds for an unknown token too, so that it can be repeated.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: No token of the family is valid any more. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
        default: { $ref: '#/components/responses/Error' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Erase the account and revoke all its tokens
      description: A repeat with the same access token succeeds until that token would have expired.
      security: [{ accessToken: [] }]
      responses:
        '204': { description: The account is erased. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
        default: { $ref: '#/components/responses/Error' }

  /media/manifest:
    get:
      operationId: getMediaManifest
      summary: List the media files
      security: [{ accessToken: [] }]
      responses:
        '200':
          description: Every file, ordered by key. Compressed if the client accepts gzip.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MediaManifest' }
        '304': { description: The ETag in If-None-Match is current. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
        default: { $ref: '#/components/responses/Error' }

  /media/{key}:
    get:
      operationId: getMediaFile
      summary: Download a demo video, voice clip or music loop
      description: Supports Range, If-Range and If-None-Match. The ETag is the quoted `md5`.
      security: [{ accessToken: [] }]
      parameters:
        - name: key
          in: path
          required: true
          description: A key of the manifest.
          schema: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Media' }
        '206': { $ref: '#/components/responses/Media' }
        '304': { description: The ETag in If-None-Match is current. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }
        default: { $ref: '#/components/responses/Error' }

  /health/live:
    get:
      operationId: getLiveness
      summary: Check that the process answers
      responses:
        '204': { description: The process is running. }

  /health/ready:
    get:
      operationId: getReadiness
      summary: Check that the instance can serve requests
      responses:
        '204': { description: PostgreSQL answers and has the schema. }
        '503': { $ref: '#/components/responses/ServiceUnavailable' }

  /privacy:
    get:
      operationId: getPrivacyPage
      summary: Privacy policy
      responses:
        '200': { $ref: '#/components/responses/Page' }

  /terms:
    get:
      operationId: getTermsPage
      summary: Terms of use
      responses:
        '200': { $ref: '#/components/responses/Page' }

  /delete-account:
    get:
      operationId: getDeletionPage
      summary: Account deletion form
      responses:
        '200': { $ref: '#/components/responses/Page' }
    post:
      operationId: submitDeletionForm
      summary: Mail a deletion code or, with `code`, erase the account
      description: Shares the lock and the daily and hourly limits of the sign-in routes.
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/DeletionForm' }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default:
          description: The form with a message, or an ApiError for a request that the form cannot send.
          content:
            text/html:
              schema: { type: string }
            application/json:
              schema: { $ref: '#/components/schemas/ApiError' }

  /assets/{name}:
    get:
      operationId: getPageAsset
      summary: Stylesheet, icon or font of the pages
      parameters:
        - { name: name, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer }

  schemas:
    Email:
      type: string
      maxLength: 320
      description: One address. Surrounding spaces and letter case are ignored.
    Code:
      type: string
      maxLength: 32
      description: Six digits. Spaces and dashes are ignored.
    IdempotencyKey:
      type: string
      minLength: 16
      maxLength: 128
      description: >-
        A random secret of the client, such as a UUID. A request with the same e-mail, code and key
        as an earlier one has the same outcome and counts no further failure: for 10 minutes on
        `/auth/verify`, where it returns new tokens, and for a day on `/delete-account`.
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/Code' }
        idempotencyKey: { $ref: '#/components/schemas/IdempotencyKey' }
    DeletionForm:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/Code' }
        idempotencyKey: { $ref: '#/components/schemas/IdempotencyKey' }
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 256 }
    TokenPair:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string, description: Opaque. Valid for 15 minutes. }
        refreshToken: { type: string, description: Opaque. Expires after 90 idle days. }
    MediaManifest:
      type: object
      additionalProperties: false
      required: [files]
      properties:
        files:
          type: array
          items: { $ref: '#/components/schemas/MediaFile' }
    MediaFile:
      type: object
      additionalProperties: false
      required: [key, size, md5]
      properties:
        key: { type: string }
        size: { type: integer, minimum: 0, description: Length in bytes. }
        md5:
          type: string
          pattern: '^[0-9a-f]{32}$'
          description: Lower-case hex. An integrity check, not a signature.
    ApiError:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - invalid_code
            - email_locked
            - rate_limited
            - unauthorized
            - not_found
            - payload_too_large
            - mail_unavailable
            - service_unavailable
            - internal_error
        message: { type: string, description: For programmers. Clients show their own text. }
        retryAfterSeconds:
          type: integer
          minimum: 1
          description: Present on every 429, and equal to its Retry-After header.

  responses:
    Tokens:
      description: A token pair.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/TokenPair' }
    Media:
      description: The file, or the requested range of it.
      content:
        video/mp4:
          schema: { type: string, format: binary }
        audio/mp4:
          schema: { type: string, format: binary }
        audio/mpeg:
          schema: { type: string, format: binary }
    Page:
      description: An HTML page.
      content:
        text/html:
          schema: { type: string }
    BadRequest:
      description: '`invalid_request`, or `invalid_code` for a wrong or expired code.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    Unauthorized:
      description: '`unauthorized`: the token is missing, unknown, expired or revoked.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    NotFound:
      description: '`not_found`'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    TooManyRequests:
      description: '`rate_limited` or `email_locked`'
      headers:
        Retry-After:
          description: Seconds to wait.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    ServiceUnavailable:
      description: '`service_unavailable` (database) or `mail_unavailable` (SMTP). Safe to retry.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    Error:
      description: Any other error, such as `payload_too_large` for a body over 16 KB.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
