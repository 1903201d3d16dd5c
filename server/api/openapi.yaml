openapi: 3.0.3
info:
  title: Dilo API
  version: 1.0.0
  description: >-
    Accounts, entitlements, vocabulary sync, word audio and tutor calls. Times are RFC 3339. A resource of another
    user answers 404 and a missing entitlement answers 402.
security:
  - bearerAuth: []

# In characters. `npm run generate` writes them as constants for the server and the app.
x-max-lengths:
  title: &maxTitleLength 50
  theme: &maxThemeLength 50
  term: &maxTermLength 60
  translation: &maxTranslationLength 120
  example: &maxExampleLength 200
  definition: &maxDefinitionLength 500
  customScenario: &maxCustomScenarioLength 200
  typedTurn: &maxTypedTurnLength 500
  sentence: &maxSentenceLength 500

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports whether the server is ready.
      security: []
      responses:
        "200":
          description: The server is ready.
          content: { application/json: { schema: { $ref: "#/components/schemas/Health" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/sign-up:
    post:
      operationId: signUp
      summary: Creates an account.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/Credentials" } } }
      responses:
        "201":
          description: The session of the new account.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/sign-in:
    post:
      operationId: signIn
      summary: Exchanges credentials for a session token.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/Credentials" } } }
      responses:
        "200":
          description: The new session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchanges a valid token for one with a later expiry.
      responses:
        "200":
          description: The renewed session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes every token of this session. The user's other sessions continue.
      responses:
        "204": { description: The session has ended. }
        default: { $ref: "#/components/responses/Error" }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Emails a reset code. The response is the same for an unknown address.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PasswordResetRequest" } } }
      responses:
        "204": { description: The request was accepted. }
        default: { $ref: "#/components/responses/Error" }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password and revokes all earlier tokens.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PasswordResetConfirmation" } } }
      responses:
        "200":
          description: The new session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Error" }

  /me:
    get:
      operationId: getUser
      summary: Returns the signed-in user.
      responses:
        "200":
          description: The user.
          content: { application/json: { schema: { $ref: "#/components/schemas/User" } } }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateUser
      summary: Changes the fields that are present in the body.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/UserPatch" } } }
      responses:
        "200":
          description: The updated user.
          content: { application/json: { schema: { $ref: "#/components/schemas/User" } } }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteUser
      summary: Deletes the account with all of its rows and stored audio.
      responses:
        "204": { description: The account was deleted. }
        default: { $ref: "#/components/responses/Error" }

  /me/facts:
    get:
      operationId: listFacts
      summary: Returns what the tutor remembers about the user from earlier calls.
      responses:
        "200":
          description: The facts.
          content: { application/json: { schema: { $ref: "#/components/schemas/FactList" } } }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteFacts
      summary: Erases the fact of one kind, or all facts when kind is absent. Idempotent.
      parameters: [{ name: kind, in: query, schema: { $ref: "#/components/schemas/FactKind" } }]
      responses:
        "204": { description: The facts were erased. }
        default: { $ref: "#/components/responses/Error" }

  /entitlement:
    get:
      operationId: getEntitlement
      summary: Returns the subscription status and the limits of a non-subscriber.
      responses:
        "200":
          description: The entitlement.
          content: { application/json: { schema: { $ref: "#/components/schemas/Entitlement" } } }
        default: { $ref: "#/components/responses/Error" }

  /entitlement/purchases:
    post:
      operationId: submitPurchase
      summary: Verifies a store receipt and updates the entitlement.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/Purchase" } } }
      responses:
        "200":
          description: The updated entitlement.
          content: { application/json: { schema: { $ref: "#/components/schemas/Entitlement" } } }
        default: { $ref: "#/components/responses/Error" }

  /app-store/notifications:
    post:
      operationId: receiveAppStoreNotification
      summary: Records an App Store Server Notification (version 2). Apple's signature authenticates it.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/AppStoreNotification" } } }
      responses:
        "200": { description: The notification is recorded. }
        default: { $ref: "#/components/responses/Error" }

  /privacy:
    get:
      operationId: getPrivacyPage
      summary: Returns the privacy policy.
      security: []
      parameters:
        - $ref: "#/components/parameters/PageLangQuery"
        - $ref: "#/components/parameters/AcceptLanguageHeader"
      responses:
        "200":
          description: The page, in English or Spanish.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: "#/components/responses/Error" }

  /terms:
    get:
      operationId: getTermsPage
      summary: Returns the terms of use.
      security: []
      parameters:
        - $ref: "#/components/parameters/PageLangQuery"
        - $ref: "#/components/parameters/AcceptLanguageHeader"
      responses:
        "200":
          description: The page, in English or Spanish.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: "#/components/responses/Error" }

  /delete-account:
    get:
      operationId: getDeletionPage
      summary: Returns the instructions for deleting an account.
      security: []
      parameters:
        - $ref: "#/components/parameters/PageLangQuery"
        - $ref: "#/components/parameters/AcceptLanguageHeader"
      responses:
        "200":
          description: The page, in English or Spanish.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: "#/components/responses/Error" }

  /builtin-collections:
    get:
      operationId: listBuiltinCollections
      summary: Returns the built-in collections of both target languages, with their words.
      parameters:
        - { name: nativeLang, in: query, required: true, schema: { $ref: "#/components/schemas/LanguageCode" } }
        - { name: knownVersion, in: query, schema: { type: string, maxLength: 100 } }
      responses:
        "200":
          description: The content translated for nativeLang.
          content: { application/json: { schema: { $ref: "#/components/schemas/BuiltinContent" } } }
        "204": { description: knownVersion is the current version for nativeLang. }
        default: { $ref: "#/components/responses/Error" }

  /sync/status:
    get:
      operationId: getSyncStatus
      summary: Returns what a device checks before it syncs.
      responses:
        "200":
          description: The status.
          content: { application/json: { schema: { $ref: "#/components/schemas/SyncStatus" } } }
        default: { $ref: "#/components/responses/Error" }

  /enrollments:
    get:
      operationId: listEnrollments
      summary: Returns the enrollments changed after the cursor.
      parameters: [{ $ref: "#/components/parameters/CursorQuery" }]
      responses:
        "200":
          description: One page of changes.
          content: { application/json: { schema: { $ref: "#/components/schemas/EnrollmentPage" } } }
        default: { $ref: "#/components/responses/Error" }
    put:
      operationId: saveEnrollments
      summary: Stores enrollments. The latest updatedAt wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/EnrollmentBatch" } } }
      responses:
        "200":
          description: The rejected rows by collectionId.
          content: { application/json: { schema: { $ref: "#/components/schemas/SaveResult" } } }
        default: { $ref: "#/components/responses/Error" }

  /collections:
    get:
      operationId: listCollections
      summary: Returns the user's own collections changed after the cursor.
      parameters: [{ $ref: "#/components/parameters/CursorQuery" }]
      responses:
        "200":
          description: One page of changes.
          content: { application/json: { schema: { $ref: "#/components/schemas/CollectionPage" } } }
        default: { $ref: "#/components/responses/Error" }
    put:
      operationId: saveCollections
      summary: Stores collections. A deletion wins over an edit; otherwise the latest updatedAt wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/CollectionBatch" } } }
      responses:
        "200":
          description: The rejected rows.
          content: { application/json: { schema: { $ref: "#/components/schemas/SaveResult" } } }
        default: { $ref: "#/components/responses/Error" }

  /words:
    get:
      operationId: listWords
      summary: Returns the user's own words changed after the cursor.
      parameters: [{ $ref: "#/components/parameters/CursorQuery" }]
      responses:
        "200":
          description: One page of changes.
          content: { application/json: { schema: { $ref: "#/components/schemas/WordPage" } } }
        default: { $ref: "#/components/responses/Error" }
    put:
      operationId: saveWords
      summary: Stores words. A deletion wins over an edit; otherwise the latest updatedAt wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/WordBatch" } } }
      responses:
        "200":
          description: The rejected rows.
          content: { application/json: { schema: { $ref: "#/components/schemas/SaveResult" } } }
        default: { $ref: "#/components/responses/Error" }

  /reviews/sync:
    post:
      operationId: syncReviews
      summary: Stores review states and logs, then returns those changed after the cursor.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ReviewBatch" } } }
      responses:
        "200":
          description: One page of changes and the rejected rows.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReviewPage" } } }
        default: { $ref: "#/components/responses/Error" }

  /reviews/logs:
    get:
      operationId: listReviewLogs
      summary: Returns the review logs changed after the cursor.
      parameters:
        - { $ref: "#/components/parameters/CursorQuery" }
        - { name: minLocalDate, in: query, schema: { $ref: "#/components/schemas/LocalDate" } }
      responses:
        "200":
          description: One page of changes.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReviewLogPage" } } }
        default: { $ref: "#/components/responses/Error" }

  /lookup:
    get:
      operationId: lookUpTerm
      summary: Looks a term up in the bundled dictionaries. An unknown term answers 404 term_not_found.
      parameters:
        - { name: term, in: query, required: true, schema: { type: string, minLength: 1, maxLength: *maxTermLength } }
        - { name: lang, in: query, required: true, schema: { $ref: "#/components/schemas/TargetLanguage" } }
        - { name: to, in: query, required: true, schema: { $ref: "#/components/schemas/LanguageCode" } }
      responses:
        "200":
          description: The known fields. An unknown field is null.
          content: { application/json: { schema: { $ref: "#/components/schemas/LookupResult" } } }
        default: { $ref: "#/components/responses/Error" }

  /audio:
    get:
      operationId: getAudio
      summary: Returns speech for a term or translation. Each text is synthesized once.
      parameters:
        - { name: text, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 200 } }
        - { name: lang, in: query, required: true, schema: { $ref: "#/components/schemas/LanguageCode" } }
      responses:
        "200":
          description: A WAV file.
          content: { audio/wav: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Error" }

  /scenes:
    get:
      operationId: listScenes
      summary: Returns the scenes with their missions, which are the same for every user and target language.
      responses:
        "200":
          description: The catalog.
          content: { application/json: { schema: { $ref: "#/components/schemas/SceneCatalog" } } }
        default: { $ref: "#/components/responses/Error" }

  /scenes/match:
    post:
      operationId: matchScenario
      summary: Returns how the tutor would play a custom scenario. Stores nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ScenarioMatchRequest" } } }
      responses:
        "200":
          description: The match.
          content: { application/json: { schema: { $ref: "#/components/schemas/ScenarioMatch" } } }
        default: { $ref: "#/components/responses/Error" }

  /calls:
    get:
      operationId: listCalls
      summary: Returns the calls that ended or failed after the cursor.
      parameters: [{ $ref: "#/components/parameters/CursorQuery" }]
      responses:
        "200":
          description: One page of calls.
          content: { application/json: { schema: { $ref: "#/components/schemas/CallPage" } } }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createCall
      summary: Creates a call. A refusal creates nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/CallRequest" } } }
      responses:
        "201":
          description: The call with status connecting.
          content: { application/json: { schema: { $ref: "#/components/schemas/Call" } } }
        default: { $ref: "#/components/responses/Error" }

  /calls/{id}:
    parameters: [{ $ref: "#/components/parameters/CallId" }]
    get:
      operationId: getCall
      summary: Returns a call with its summary and transcript.
      responses:
        "200":
          description: The call.
          content: { application/json: { schema: { $ref: "#/components/schemas/Call" } } }
        default: { $ref: "#/components/responses/Error" }

  /calls/{id}/end:
    parameters: [{ $ref: "#/components/parameters/CallId" }]
    post:
      operationId: endCall
      summary: Ends a call. Idempotent.
      responses:
        "200":
          description: The call with its summary and transcript.
          content: { application/json: { schema: { $ref: "#/components/schemas/Call" } } }
        default: { $ref: "#/components/responses/Error" }

  /calls/{id}/meaning:
    parameters: [{ $ref: "#/components/parameters/CallId" }]
    get:
      operationId: getWordMeaning
      summary: Returns the meaning that a word has in a line of the tutor. An unknown word answers 404 term_not_found.
      parameters:
        - { name: turnId, in: query, required: true, schema: { type: string, format: uuid } }
        - name: offset
          in: query
          required: true
          description: The index, in code points, of any character of the word in the turn's text.
          schema: { type: integer, minimum: 0 }
      responses:
        "200":
          description: The meaning.
          content: { application/json: { schema: { $ref: "#/components/schemas/WordMeaning" } } }
        default: { $ref: "#/components/responses/Error" }

  /calls/{id}/stream:
    parameters: [{ $ref: "#/components/parameters/CallId" }]
    get:
      operationId: streamCall
      summary: Upgrades to the WebSocket of a call.
      description: >-
        The app sends CallCommand text frames, starting with authenticate within 5 seconds, and binary frames of
        16-bit little-endian mono PCM. The server sends CallEvent text frames. A refused connection is closed with
        an ErrorCode as the close reason.
      security: []
      responses:
        "101": { description: The connection was upgraded. }
        default: { $ref: "#/components/responses/Error" }

  /speaking/support:
    get:
      operationId: getSpeakingSupport
      summary: Reports whether the recognizer can recognize a term, which it cannot outside its vocabulary.
      parameters:
        - { name: term, in: query, required: true, schema: { type: string, minLength: 1, maxLength: *maxTermLength } }
        - { name: lang, in: query, required: true, schema: { $ref: "#/components/schemas/TargetLanguage" } }
      responses:
        "200":
          description: The result of recognizing the synthesized term.
          content: { application/json: { schema: { $ref: "#/components/schemas/SpeakingSupport" } } }
        default: { $ref: "#/components/responses/Error" }

  /speaking/stream:
    get:
      operationId: streamSpeaking
      summary: Upgrades to the WebSocket of one attempt at saying a sentence or a term.
      description: >-
        The app sends the SpeakingCommand frames authenticate, expect and start_turn, in this order, and then audio as
        in a call. The server sends SpeakingEvent text frames, and closes the connection after the verdict. A refused
        connection is closed with an ErrorCode as the close reason.
      security: []
      responses:
        "101": { description: The connection was upgraded. }
        default: { $ref: "#/components/responses/Error" }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    CallId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    CursorQuery: { name: cursor, in: query, allowEmptyValue: true, schema: { $ref: "#/components/schemas/Cursor" } }
    PageLangQuery:
      name: lang
      in: query
      description: Takes precedence over Accept-Language.
      allowEmptyValue: true
      schema: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
    AcceptLanguageHeader:
      name: Accept-Language
      in: header
      schema: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true }

  responses:
    Error:
      description: The request failed.
      content: { application/json: { schema: { $ref: "#/components/schemas/ErrorBody" } } }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - unauthorized
        - not_found
        - rate_limited
        - internal_error
        - service_unavailable
        - invalid_email
        - email_taken
        - invalid_credentials
        - password_too_short
        - password_too_long
        - invalid_reset_code
        - subscription_required
        - invalid_receipt
        - purchase_already_linked
        - store_unavailable
        - term_not_found
        - audio_unavailable
        - speech_unavailable
        - call_capacity_reached
        - call_finished
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string, description: Technical English. The app shows its own translation of code. }
        isAccountDeleted:
          type: boolean
          description: Sent with the code unauthorized when the token's account was deleted, and absent otherwise.
          x-go-type-skip-optional-pointer: true
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }

    TargetLanguage: { type: string, enum: [en, es] }
    LanguageCode: { type: string, pattern: "^[a-z]{2,3}$", description: An ISO 639 code. }
    Level: { type: string, enum: [A1, A2, B1, B2, C1, C2] }
    Appearance: { type: string, enum: [system, light, dark] }
    DailyNewWordCount:
      type: integer
      enum: [5, 10, 20]
      description: The new words in the daily plan. Absent until the user sets it, which means 5.
    LocalDate: { type: string, format: date, description: The calendar date on the learner's device. }

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 320, description: Case and surrounding spaces are ignored. }
        password: { type: string, description: A new password has at least 8 characters and at most 72 bytes. }
    ResetID:
      type: string
      format: uuid
      description: >-
        A random ID that the client sends with each request of one password reset. A code and its attempts belong to
        it. Requests without one share the nil UUID.
      x-go-type-skip-optional-pointer: true
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
        resetId: { $ref: "#/components/schemas/ResetID" }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { type: string, maxLength: 320 }
        resetId: { $ref: "#/components/schemas/ResetID" }
        code: { type: string, maxLength: 20, description: The 6 digits from the email. }
        password: { type: string }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/User" }
    User:
      type: object
      required:
        [
          id,
          email,
          targetLang,
          nativeLang,
          interfaceLang,
          level,
          reminderTime,
          widgetCollectionId,
          appearance,
          isOnboarded,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        targetLang: { $ref: "#/components/schemas/TargetLanguage" }
        nativeLang: { $ref: "#/components/schemas/LanguageCode" }
        interfaceLang: { $ref: "#/components/schemas/TargetLanguage" }
        level: { $ref: "#/components/schemas/Level" }
        reminderTime: { type: string, nullable: true, example: "19:00" }
        widgetCollectionId: { type: string, format: uuid, nullable: true }
        appearance: { $ref: "#/components/schemas/Appearance" }
        dailyNewWordCount: { $ref: "#/components/schemas/DailyNewWordCount" }
        isOnboarded: { type: boolean }
        createdAt: { type: string, format: date-time }
        settingTimes: { $ref: "#/components/schemas/SettingTimes" }
    SettingTimes:
      type: object
      description: >-
        When each setting was changed, by its property name. The later change of a setting wins. In a UserPatch, a
        missing or future time means now.
      additionalProperties: { type: string, format: date-time }
      x-go-type-skip-optional-pointer: true
      x-oapi-codegen-extra-tags: { gorm: "serializer:json" }
    UserPatch:
      type: object
      properties:
        settingTimes: { $ref: "#/components/schemas/SettingTimes" }
        targetLang: { $ref: "#/components/schemas/TargetLanguage" }
        nativeLang: { $ref: "#/components/schemas/LanguageCode" }
        interfaceLang: { $ref: "#/components/schemas/TargetLanguage" }
        level: { $ref: "#/components/schemas/Level" }
        reminderTime:
          type: string
          nullable: true
          pattern: "^([01][0-9]|2[0-3]):[0-5][0-9]$"
          x-go-type: nullable.Nullable[string]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        widgetCollectionId:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        appearance: { $ref: "#/components/schemas/Appearance" }
        dailyNewWordCount: { $ref: "#/components/schemas/DailyNewWordCount" }
        isOnboarded: { type: boolean }

    EntitlementStatus: { type: string, enum: [none, trial, active, expired] }
    Entitlement:
      type: object
      required: [status, productId, expiresAt, freeLimits, freeCollectionId, isTrialCallAvailable]
      properties:
        status: { $ref: "#/components/schemas/EntitlementStatus" }
        productId: { type: string, description: Empty when status is none. }
        expiresAt: { type: string, format: date-time, nullable: true }
        freeLimits: { $ref: "#/components/schemas/FreeLimits" }
        freeCollectionId:
          type: string
          format: uuid
          nullable: true
          description: The built-in collection that needs no subscription. It is one that the user is enrolled in, if there is any.
        isTrialCallAvailable: { type: boolean }
    FreeLimits:
      type: object
      required: [ownWordCount, trialCallMinutes]
      properties:
        ownWordCount: { type: integer }
        trialCallMinutes: { type: integer }
    Store:
      type: string
      enum: [apple, google, dev]
      description: The production server refuses dev.
    Purchase:
      type: object
      required: [store, receipt]
      properties:
        store: { $ref: "#/components/schemas/Store" }
        receipt:
          type: string
          minLength: 1
          maxLength: 20000
          description: Apple's signed transaction, Google's purchase token, or an EntitlementStatus for dev.
    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, description: A compact JWS of Apple's ResponseBodyV2DecodedPayload. }

    BuiltinContent:
      type: object
      required: [version, collections]
      properties:
        version: { type: string, description: Changes with the content and with nativeLang. }
        collections: { type: array, items: { $ref: "#/components/schemas/BuiltinCollection" } }
    BuiltinCollection:
      type: object
      description: Listed in teaching order. It is taught at level, and its words range from minLevel to maxLevel.
      required: [id, lang, theme, titles, picture, hue, level, minLevel, maxLevel, words]
      properties:
        id: { type: string, format: uuid }
        lang: { $ref: "#/components/schemas/TargetLanguage" }
        theme: { type: string }
        titles: { $ref: "#/components/schemas/LocalizedText" }
        picture: { $ref: "#/components/schemas/PictureName" }
        hue: { $ref: "#/components/schemas/ThemeHue" }
        scene: { type: string, description: The call scene in which the words fit. }
        level: { $ref: "#/components/schemas/Level" }
        minLevel: { $ref: "#/components/schemas/Level" }
        maxLevel: { $ref: "#/components/schemas/Level" }
        words: { type: array, items: { $ref: "#/components/schemas/BuiltinWord" } }
    PictureName:
      type: string
      description: An icon name of the npm package @iconify-json/fluent-emoji-flat.
    ThemeHue:
      type: string
      enum: [primary, secondary, success, warning, error, cyan, pink]
    LocalizedText:
      type: object
      required: [en, es]
      properties:
        en: { type: string }
        es: { type: string }
    BuiltinWord:
      type: object
      required: [id, level, term, translation, translationLang, example, definition]
      properties:
        id: { type: string, format: uuid }
        level: { $ref: "#/components/schemas/Level" }
        term: { type: string }
        translation: { type: string, description: The definition when nativeLang has no translation. }
        translationLang: { $ref: "#/components/schemas/LanguageCode" }
        example: { type: string }
        exampleTranslation: { type: string, description: Present when nativeLang is the other target language. }
        definition: { type: string }
        picture: { $ref: "#/components/schemas/PictureName" }

    SyncStatus:
      type: object
      required: [epoch, serverTime]
      properties:
        epoch:
          type: string
          format: uuid
          description: Changes when a backup is restored. A device then discards its cursors and pushes all of its rows.
        serverTime: { type: string, format: date-time }
    Cursor:
      type: string
      pattern: "^[0-9]{0,18}$"
      description: The user's change counter from the previous page. Absent or empty for the first page.
    PageInfo:
      type: object
      required: [cursor, hasMore, serverTime]
      properties:
        cursor: { $ref: "#/components/schemas/Cursor" }
        hasMore: { type: boolean }
        serverTime: { type: string, format: date-time }
    RejectionCode:
      type: string
      enum: [invalid_row, not_found, missing_parent, subscription_required, quota_exceeded]
    RejectedRow:
      type: object
      required: [id, code]
      properties:
        id: { type: string, format: uuid }
        code: { $ref: "#/components/schemas/RejectionCode" }
    SaveResult:
      type: object
      required: [rejectedRows]
      properties:
        rejectedRows: { type: array, items: { $ref: "#/components/schemas/RejectedRow" } }

    Enrollment:
      type: object
      required: [collectionId, isEnrolled, updatedAt]
      properties:
        collectionId: { type: string, format: uuid }
        isEnrolled: { type: boolean }
        updatedAt: { type: string, format: date-time }
    EnrollmentBatch:
      type: object
      required: [enrollments]
      properties:
        enrollments: { type: array, maxItems: 2000, items: { $ref: "#/components/schemas/Enrollment" } }
    EnrollmentPage:
      allOf:
        - $ref: "#/components/schemas/PageInfo"
        - type: object
          required: [enrollments]
          properties:
            enrollments: { type: array, items: { $ref: "#/components/schemas/Enrollment" } }

    Collection:
      type: object
      description: A blank title, or a text longer than its x-max-length, rejects this row and not its batch.
      required: [id, lang, title, theme, updatedAt]
      properties:
        id: { type: string, format: uuid }
        lang: { $ref: "#/components/schemas/TargetLanguage" }
        title: { type: string, x-max-length: *maxTitleLength }
        theme: { type: string, x-max-length: *maxThemeLength }
        updatedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time, nullable: true }
    CollectionBatch:
      type: object
      required: [collections]
      properties:
        collections: { type: array, maxItems: 2000, items: { $ref: "#/components/schemas/Collection" } }
    CollectionPage:
      allOf:
        - $ref: "#/components/schemas/PageInfo"
        - type: object
          required: [collections]
          properties:
            collections: { type: array, items: { $ref: "#/components/schemas/Collection" } }

    WordSource: { type: string, enum: [builtin, manual, import, call] }
    Word:
      type: object
      description: A blank term or translation, or a text longer than its x-max-length, rejects this row and not its batch.
      required: [id, collectionId, term, translation, source, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        collectionId: { type: string, format: uuid }
        term: { type: string, x-max-length: *maxTermLength }
        translation: { type: string, x-max-length: *maxTranslationLength }
        example: { type: string, nullable: true, x-max-length: *maxExampleLength }
        definition: { type: string, nullable: true, x-max-length: *maxDefinitionLength }
        source: { $ref: "#/components/schemas/WordSource" }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        deletedAt:
          type: string
          format: date-time
          nullable: true
          description: >-
            Later than updatedAt for a word that was deleted with its collection. Such a deletion loses to a version
            with a later updatedAt in another collection.
    WordBatch:
      type: object
      required: [words]
      properties:
        words: { type: array, maxItems: 2000, items: { $ref: "#/components/schemas/Word" } }
    WordPage:
      allOf:
        - $ref: "#/components/schemas/PageInfo"
        - type: object
          required: [words]
          properties:
            words: { type: array, items: { $ref: "#/components/schemas/Word" } }

    Stage: { type: string, enum: [new, learning, review, mastered] }
    Mechanic:
      type: string
      enum: [flip, choice, type, listen, cloze, speak, call, known, pause, resume, reset]
      description: How a word was reviewed. The last four are actions on a word, which are no reviews and whose grade has no meaning.
    ReviewState:
      type: object
      required: [wordId, stage, ease, intervalDays, dueAt, reps, lapses, updatedAt]
      properties:
        wordId: { type: string, format: uuid }
        stage: { $ref: "#/components/schemas/Stage" }
        ease: { type: number, format: double }
        intervalDays: { type: number, format: double }
        dueAt: { type: string, format: date-time }
        reps: { type: integer }
        lapses: { type: integer }
        isPaused: { type: boolean, description: Absent means false., x-go-type-skip-optional-pointer: true }
        updatedAt: { type: string, format: date-time }
    ReviewLog:
      type: object
      required: [id, wordId, grade, mechanic, at, localDate]
      properties:
        id: { type: string, format: uuid }
        wordId: { type: string, format: uuid }
        grade: { type: integer, description: 0 is Again and 3 is Easy; any other value rejects the row. }
        mechanic: { $ref: "#/components/schemas/Mechanic" }
        at: { type: string, format: date-time }
        localDate: { $ref: "#/components/schemas/LocalDate" }
        deletedAt: { type: string, format: date-time, nullable: true }
    ReviewBatch:
      type: object
      required: [states, logs]
      properties:
        cursor: { $ref: "#/components/schemas/Cursor" }
        omitLogs: { type: boolean, description: The page and its cursor cover only states. }
        states: { type: array, maxItems: 2000, items: { $ref: "#/components/schemas/ReviewState" } }
        logs: { type: array, maxItems: 2000, items: { $ref: "#/components/schemas/ReviewLog" } }
    ReviewLogPage:
      allOf:
        - $ref: "#/components/schemas/PageInfo"
        - type: object
          required: [logs]
          properties:
            logs: { type: array, items: { $ref: "#/components/schemas/ReviewLog" } }
    ReviewPage:
      allOf:
        - $ref: "#/components/schemas/PageInfo"
        - $ref: "#/components/schemas/SaveResult"
        - type: object
          required: [states, logs]
          properties:
            states: { type: array, items: { $ref: "#/components/schemas/ReviewState" } }
            logs: { type: array, items: { $ref: "#/components/schemas/ReviewLog" } }

    LookupResult:
      type: object
      required: [translation, otherTranslations, definition, example, senses, hasDictionary, audioUrl]
      properties:
        translation: { type: string, nullable: true }
        otherTranslations: { type: array, items: { type: string } }
        definition: { type: string, nullable: true }
        example: { type: string, nullable: true }
        senses:
          type: array
          description: Each translation, best first, with the definition and the example that fit it.
          items: { $ref: "#/components/schemas/LookupSense" }
        hasDictionary: { type: boolean, description: A dictionary translates from `lang` into `to`. }
        audioUrl: { type: string, description: A path on this server. }
    LookupSense:
      type: object
      required: [translation, definition, example]
      properties:
        translation: { type: string }
        definition: { type: string, nullable: true }
        example: { type: string, nullable: true }

    Scenario:
      type: string
      enum: [cafe, airport, interview, doctor, hotel, shop, directions, renting, meeting, free_talk, my_words, custom]
    SceneCatalog:
      type: object
      required: [scenes, hasLanguageModel]
      properties:
        scenes: { type: array, items: { $ref: "#/components/schemas/Scene" } }
        hasLanguageModel: { type: boolean, description: The tutor can play any custom scenario. }
    Scene:
      type: object
      description: A scenario that has missions.
      required: [scenario, missions]
      properties:
        scenario: { $ref: "#/components/schemas/Scenario" }
        missions: { type: array, items: { $ref: "#/components/schemas/Mission" } }
    Mission:
      type: object
      required: [id, scenario, title, situation, goals]
      properties:
        id: { type: string, description: Unique among all scenes. }
        scenario: { $ref: "#/components/schemas/Scenario" }
        title: { $ref: "#/components/schemas/LocalizedText" }
        situation: { $ref: "#/components/schemas/LocalizedText" }
        picture: { type: string, description: The name of a Fluent Emoji Flat picture. }
        goals: { type: array, items: { $ref: "#/components/schemas/Goal" } }
    Goal:
      type: object
      required: [id, title]
      properties:
        id: { type: string, description: Unique in its mission. }
        title: { $ref: "#/components/schemas/LocalizedText" }
    ScenarioMatchRequest:
      type: object
      required: [customScenario]
      properties:
        customScenario: { type: string, minLength: 1, maxLength: *maxCustomScenarioLength }
    ScenarioMatch:
      type: object
      required: [kind]
      properties:
        kind:
          type: string
          enum: [scene, topic, language_model, none]
          description: A scene match has mission and a topic match has topic. A short role play is a topic match that also has situation. With none, the call is free talk.
        mission: { $ref: "#/components/schemas/Mission" }
        topic: { $ref: "#/components/schemas/LocalizedText" }
        situation: { $ref: "#/components/schemas/LocalizedText" }
    FactKind: { type: string, enum: [job, pet, hobby, usual_order] }
    Fact:
      type: object
      required: [kind, value]
      properties:
        kind: { $ref: "#/components/schemas/FactKind" }
        value: { $ref: "#/components/schemas/LocalizedText" }
    FactList:
      type: object
      required: [facts]
      properties:
        facts: { type: array, items: { $ref: "#/components/schemas/Fact" } }

    InputMode: { type: string, enum: [voice, text] }
    CallStatus: { type: string, enum: [connecting, active, ended, failed] }
    EndReason: { type: string, enum: [user_ended, time_limit, silence_timeout, server_error, capacity_reached] }
    Speaker: { type: string, enum: [user, tutor] }
    CallRequest:
      type: object
      required: [scenario, lengthMinutes, inputMode, suggestedWordIds]
      properties:
        scenario: { $ref: "#/components/schemas/Scenario" }
        customScenario:
          { type: string, maxLength: *maxCustomScenarioLength, description: Required when scenario is custom. }
        missionId:
          type: string
          maxLength: 100
          description: A mission of the scene. The default is the first that the user has not completed in the language.
        isFromMemory:
          type: boolean
          description: The learner recalls the suggested words, so the tutor's prompts do not name them.
        lengthMinutes:
          type: integer
          enum: [3, 5, 10, 15]
          description: The trial call lasts freeLimits.trialCallMinutes for every value.
        inputMode: { $ref: "#/components/schemas/InputMode" }
        suggestedWordIds: { type: array, maxItems: 5, uniqueItems: true, items: { type: string, format: uuid } }
        localDate: { $ref: "#/components/schemas/LocalDate" }
    Call:
      type: object
      description: >-
        The server always sends completedGoalIds, suggestedWords, hintCount and spokenWordCount. They are optional
        because the app keeps calls that it stored without them.
      required:
        [
          id,
          scenario,
          customScenario,
          lang,
          level,
          inputMode,
          lengthMinutes,
          isTrial,
          status,
          startedAt,
          endedAt,
          localDate,
          durationSec,
          suggestedWordIds,
          usedWordIds,
          usedWords,
          turns,
          corrections,
          newWords,
        ]
      properties:
        id: { type: string, format: uuid }
        scenario: { $ref: "#/components/schemas/Scenario" }
        customScenario: { type: string, nullable: true }
        lang: { $ref: "#/components/schemas/TargetLanguage" }
        level: { $ref: "#/components/schemas/Level" }
        inputMode: { $ref: "#/components/schemas/InputMode" }
        lengthMinutes: { type: integer }
        isTrial: { type: boolean }
        status: { $ref: "#/components/schemas/CallStatus" }
        endReason: { $ref: "#/components/schemas/EndReason" }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        localDate: { $ref: "#/components/schemas/LocalDate" }
        durationSec: { type: integer }
        suggestedWordIds: { type: array, items: { type: string, format: uuid } }
        usedWordIds: { type: array, items: { type: string, format: uuid } }
        usedWords: { type: array, items: { $ref: "#/components/schemas/UsedWord" } }
        turns: { type: array, items: { $ref: "#/components/schemas/CallTurn" } }
        corrections: { type: array, items: { $ref: "#/components/schemas/Correction" } }
        newWords: { type: array, items: { $ref: "#/components/schemas/NewWord" } }
        mission: { $ref: "#/components/schemas/Mission" }
        completedGoalIds:
          type: array
          description: In order of completion. The mission is completed when all of its goals are here.
          items: { type: string }
        suggestedWords: { type: array, items: { $ref: "#/components/schemas/SuggestedWord" } }
        hintCount: { type: integer, description: The number of tutor turns whose hint the learner opened. }
        spokenWordCount: { type: integer, description: The number of words in the learner's turns. }
    CallPage:
      allOf:
        - $ref: "#/components/schemas/PageInfo"
        - type: object
          required: [calls]
          properties:
            calls: { type: array, items: { $ref: "#/components/schemas/Call" } }
    CallTurn:
      type: object
      required: [id, speaker, text, translation, correction, at]
      properties:
        id: { type: string, format: uuid }
        speaker: { $ref: "#/components/schemas/Speaker" }
        text: { type: string }
        translation: { type: string, nullable: true }
        correction: { type: string, nullable: true, description: The correctedText of this turn's first Correction. }
        at: { type: string, format: date-time }
    SuggestedWord:
      type: object
      description: A suggested word as it was when the call was created.
      required: [id, term, translation]
      properties:
        id: { type: string, format: uuid }
        term: { type: string }
        translation: { type: string }
    UsedWord:
      type: object
      required: [wordId, reviewLogId, usedAt, matchedText]
      properties:
        wordId: { type: string, format: uuid }
        reviewLogId: { type: string, format: uuid }
        usedAt: { type: string, format: date-time }
        matchedText: { type: string, description: The form of the term that the learner used. }
    Correction:
      type: object
      description: >-
        A short clause of a learner turn, before and after one edit: the texts differ in one run of words. A turn's
        corrections are sent and listed with the most important first.
      required: [turnId, originalText, correctedText, explanation]
      properties:
        turnId: { type: string, format: uuid }
        originalText: { type: string }
        correctedText: { type: string }
        explanation: { type: string, description: Empty when there is none in a language that the learner reads. }
        mistakeId:
          type: string
          format: uuid
          description: The wordId of the correction's reviews. It is the same in every call with the same two texts.
    NewWord:
      type: object
      required: [term, translation, example]
      properties:
        term: { type: string }
        translation: { type: string }
        example: { type: string, nullable: true }
    WordMeaning:
      type: object
      required: [text, term, translation, translationLang, example]
      properties:
        text: { type: string, description: "The word as it is in the line, or the fixed phrase that contains it." }
        term: { type: string, description: "The dictionary form, for a card." }
        translation: { type: string }
        translationLang: { $ref: "#/components/schemas/LanguageCode" }
        example: { type: string, description: The tutor's sentence that contains the word. }
    Hint:
      type: object
      required: [text, translation]
      properties:
        text: { type: string }
        translation: { type: string, nullable: true }

    CallCommand:
      description: A text frame from the app.
      oneOf:
        - $ref: "#/components/schemas/AuthenticateCommand"
        - $ref: "#/components/schemas/StartTurnCommand"
        - $ref: "#/components/schemas/PauseTurnCommand"
        - $ref: "#/components/schemas/EndTurnCommand"
        - $ref: "#/components/schemas/TextTurnCommand"
        - $ref: "#/components/schemas/AwaitTurnCommand"
        - $ref: "#/components/schemas/SimplifyLineCommand"
        - $ref: "#/components/schemas/UseHintCommand"
    AuthenticateCommand:
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string }
    StartTurnCommand:
      type: object
      required: [type, sampleRate]
      properties:
        type: { type: string, enum: [start_turn] }
        sampleRate: { type: integer, minimum: 16000, maximum: 48000 }
        isManual: { type: boolean, description: Silence after speech does not close a manual turn. }
    PauseTurnCommand:
      type: object
      description: >-
        Valid at any time. It stops the silence timeouts, and until the next frame the socket can go without pongs
        for 3 minutes, as it does while the app is suspended.
      required: [type]
      properties:
        type: { type: string, enum: [pause_turn] }
    EndTurnCommand:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [end_turn] }
    TextTurnCommand:
      type: object
      required: [type, text]
      properties:
        type: { type: string, enum: [text_turn] }
        text: { type: string, minLength: 1, maxLength: *maxTypedTurnLength }
    AwaitTurnCommand:
      type: object
      description: >-
        Playback is over and the microphone stays closed until the learner starts a manual turn. The silence timeouts
        run as in an open turn.
      required: [type]
      properties:
        type: { type: string, enum: [await_turn] }
        hasExtendedTimeout:
          type: boolean
          description: For screen reader users. Silence ends the call after 3 minutes instead of 60 seconds.
    SimplifyLineCommand:
      type: object
      description: >-
        "I'm lost". Discards the speech of the open turn; the tutor says her last line again, simpler and slower.
      required: [type]
      properties:
        type: { type: string, enum: [simplify_line] }
    UseHintCommand:
      type: object
      description: The learner opened the hint of the tutor's last line. It counts once per line.
      required: [type]
      properties:
        type: { type: string, enum: [use_hint] }

    CallEvent:
      description: A text frame from the server.
      oneOf:
        - $ref: "#/components/schemas/TranscriptEvent"
        - $ref: "#/components/schemas/WordUsedEvent"
        - $ref: "#/components/schemas/GoalCompletedEvent"
        - $ref: "#/components/schemas/CorrectionEvent"
        - $ref: "#/components/schemas/TutorTextEvent"
        - $ref: "#/components/schemas/TutorTextUpdateEvent"
        - $ref: "#/components/schemas/TutorHelpEvent"
        - $ref: "#/components/schemas/TutorAudioEvent"
        - $ref: "#/components/schemas/SpeechUnavailableEvent"
        - $ref: "#/components/schemas/EndedEvent"
    TranscriptEvent:
      type: object
      required: [type, turnId, text, isFinal]
      properties:
        type: { type: string, enum: [transcript] }
        turnId: { type: string, format: uuid }
        text: { type: string }
        isFinal: { type: boolean }
    WordUsedEvent:
      allOf:
        - { type: object, required: [type], properties: { type: { type: string, enum: [word_used] } } }
        - $ref: "#/components/schemas/UsedWord"
    GoalCompletedEvent:
      type: object
      required: [type, goalId]
      properties:
        type: { type: string, enum: [goal_completed] }
        goalId: { type: string }
    CorrectionEvent:
      allOf:
        - { type: object, required: [type], properties: { type: { type: string, enum: [correction] } } }
        - $ref: "#/components/schemas/Correction"
    TutorTextEvent:
      type: object
      required: [type, turnId, text, translation, hints, promptedWordId, hasAudio, isSlow]
      properties:
        type: { type: string, enum: [tutor_text] }
        turnId: { type: string, format: uuid }
        text: { type: string }
        translation: { type: string, nullable: true }
        hints: { type: array, items: { $ref: "#/components/schemas/Hint" } }
        promptedWordId: { type: string, format: uuid, nullable: true }
        hasAudio: { type: boolean }
        isSlow: { type: boolean, description: The learner asked for slower speech; the app lowers the playback rate. }
    TutorTextUpdateEvent:
      type: object
      description: A language model finished a line whose first sentences were already sent as tutor_text with audio.
      required: [type, turnId, text]
      properties:
        type: { type: string, enum: [tutor_text_update] }
        turnId: { type: string, format: uuid }
        text: { type: string, description: The whole line. }
    TutorHelpEvent:
      type: object
      required: [type, turnId, translation, hints]
      properties:
        type: { type: string, enum: [tutor_help] }
        turnId: { type: string, format: uuid, description: The tutor turn whose help was computed after its speech. }
        translation: { type: string, nullable: true }
        hints: { type: array, items: { $ref: "#/components/schemas/Hint" } }
    TutorAudioEvent:
      type: object
      required: [type, turnId, sentenceIndex, isLast, wavBase64]
      properties:
        type: { type: string, enum: [tutor_audio] }
        turnId: { type: string, format: uuid }
        sentenceIndex: { type: integer }
        isLast: { type: boolean }
        wavBase64: { type: string, format: byte }
    SpeechUnavailableEvent:
      type: object
      description: >-
        The recognizer failed. The open turn is closed and its speech discarded. The call continues with text_turn,
        and a later start_turn tries the recognizer again.
      required: [type]
      properties:
        type: { type: string, enum: [speech_unavailable] }
    EndedEvent:
      type: object
      required: [type, reason]
      properties:
        type: { type: string, enum: [ended] }
        reason: { $ref: "#/components/schemas/EndReason" }

    SpeakingSupport:
      type: object
      required: [isSupported]
      properties:
        isSupported: { type: boolean }
    Expectation:
      type: object
      description: What the learner has to say. It has a sentence, a term or both.
      required: [lang]
      properties:
        lang: { $ref: "#/components/schemas/TargetLanguage" }
        sentence: { type: string, maxLength: *maxSentenceLength, x-go-type-skip-optional-pointer: true }
        term:
          type: string
          maxLength: *maxTermLength
          description: Any of its variants counts. If sentence contains it, it is required too.
          x-go-type-skip-optional-pointer: true
        incorrectSentence:
          type: string
          maxLength: *maxSentenceLength
          description: The sentence with a mistake. Speech that is as close to it as to sentence is a miss.
          x-go-type-skip-optional-pointer: true
    SpeakingCommand:
      description: A text frame from the app.
      oneOf:
        - $ref: "#/components/schemas/AuthenticateCommand"
        - $ref: "#/components/schemas/ExpectCommand"
        - $ref: "#/components/schemas/StartTurnCommand"
        - $ref: "#/components/schemas/PauseTurnCommand"
        - $ref: "#/components/schemas/EndTurnCommand"
    ExpectCommand:
      type: object
      required: [type, expectation]
      properties:
        type: { type: string, enum: [expect] }
        expectation: { $ref: "#/components/schemas/Expectation" }
    SpeakingEvent:
      description: A text frame from the server.
      oneOf:
        - $ref: "#/components/schemas/ProgressEvent"
        - $ref: "#/components/schemas/VerdictEvent"
    WordIndexes:
      type: array
      description: The recognized words of the expected sentence, which is split at whitespace.
      items: { type: integer }
    ProgressEvent:
      type: object
      required: [type, wordIndexes]
      properties:
        type: { type: string, enum: [progress] }
        wordIndexes: { $ref: "#/components/schemas/WordIndexes" }
    SpeakingVerdict: { type: string, enum: [accepted, missed, no_speech] }
    VerdictEvent:
      type: object
      required: [type, verdict, wordIndexes]
      properties:
        type: { type: string, enum: [verdict] }
        verdict: { $ref: "#/components/schemas/SpeakingVerdict" }
        wordIndexes: { $ref: "#/components/schemas/WordIndexes" }
