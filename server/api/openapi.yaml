openapi: 3.0.3
info:
  title: Wegbuch API
  version: 0.1.0
  description: |
    Sign-in and the shared logbook database. Record IDs are scoped to the signed-in user.

    Every accepted write raises the user's `revision`, which is the cursor of all pulls. The last write wins by
    `updatedAt`; the later request wins a tie, and a value in the future is capped to the server's time. A write that
    differs from the stored record only in `updatedAt` has no effect. Timestamps have millisecond precision.
    A request body is limited to 1 MiB.

    Timestamps and dates lie in the years 1900 to 9999. Responses give timestamps in UTC with three decimals. A request
    that refers to a vehicle, company or partner that the user does not have gets 400 `unknown_reference`.
security:
  - sessionToken: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Liveness
      security: []
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Error' }
  /ready:
    get:
      operationId: getReadiness
      summary: Readiness
      security: []
      responses:
        '204': { description: PostgreSQL and the job queue are reachable. }
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Send a six-digit sign-in code by e-mail
      description: Limited per e-mail address and per IP address (429 `rate_limited`).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a sign-in code for a session token
      description: |
        A code is valid for 10 minutes and one use; otherwise the answer is 400 `invalid_code`. After five wrong codes
        the address is blocked for 15 minutes, and after 20 for a day (429 `too_many_attempts`). Attempts are also
        limited per IP address (429 `rate_limited`).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: The new session. The first sign-in creates the account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: revokeSession
      summary: Sign out
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getAccount
      summary: Read the account and the newest revision of each collection
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Delete the account and all its records
      description: Only the user ID is retained; its tokens then get 401 `account_deleted`.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportAccount
      summary: Download everything stored about the user
      responses:
        '200':
          description: A ZIP archive of CSV files.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /me/subscription:
    post:
      operationId: redeemReceipt
      summary: Verify a store receipt and set `premiumUntil`
      description: Answers 400 `invalid_receipt`, or 403 `billing_unavailable` if the server has no receipt verifier.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseReceipt' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: subscribeToRevisions
      summary: WebSocket that announces new revisions
      description: |
        The client offers two subprotocols, `wegbuch.v1` and its session token; the server selects `wegbuch.v1`.
        The server sends `{"revision": 42}` on connection and after each change. Data moves over HTTP only.
        It closes the connection with code 1008 when the session ends, and with 1001 when it shuts down.
      responses:
        '101': { description: The connection is upgraded. }
        default: { $ref: '#/components/responses/Error' }
  /trips:
    get:
      operationId: listTrips
      summary: Pull changed trips and tombstones
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page in revision order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripPage' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putTrip
      summary: Create or update a trip
      description: |
        Rules in order: a stored finalised trip gives 409 `trip_finalised`. A tombstone gives 409 `trip_deleted`, unless
        the request finalises the trip, which restores it. A write without effect returns the stored trip. A stale
        `revision` gives 409 `revision_conflict`. Then a finalising request wins, else the later `updatedAt`.
        A trip keeps the `origin` with which it was first stored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Trip' }
      responses:
        '200':
          description: The stored trip.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        '409': { $ref: '#/components/responses/TripConflict' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTrip
      summary: Replace a trip with a tombstone
      description: |
        The trip need not exist, so that one deleted before its first sync counts towards the free limit.
        Answers 409 `trip_finalised` or `revision_conflict`. Deleting again has no effect.
      parameters:
        - { name: origin, in: query, required: true, schema: { $ref: '#/components/schemas/TripOrigin' } }
        - { name: revision, in: query, schema: { $ref: '#/components/schemas/TripRevision' } }
      responses:
        '200':
          description: The stored tombstone.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripTombstone' }
        '409': { $ref: '#/components/responses/TripConflict' }
        default: { $ref: '#/components/responses/Error' }
  /trip-replacements:
    post:
      operationId: replaceTrips
      summary: Split or merge trips atomically
      description: |
        Replaces the trips in `tombstones`, which need not exist, with the derived `trips`. If the derived trips are
        already stored, the request is a retry and has no effect. Otherwise a source that is finalised, deleted or has
        a stale `revision` rejects the whole request with 409, which carries the server's copies of all sources.
        Neither list may be empty, and no ID may occur twice.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TripSet' }
      responses:
        '200':
          description: The stored state of the sources and the derived trips.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripSet' }
        '409': { $ref: '#/components/responses/TripConflict' }
        default: { $ref: '#/components/responses/Error' }
  /changelog:
    get:
      operationId: listChangeLogEntries
      summary: Pull changed change log entries
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page in revision order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeLogEntryPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: appendChangeLogEntries
      summary: Append change log entries
      description: An entry whose ID is already stored is ignored. Entries are never changed.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangeLogBatch' }
      responses:
        '200':
          description: All entries are stored except the rejected ones.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeLogBatchResult' }
        default: { $ref: '#/components/responses/Error' }
  /vehicles:
    get:
      operationId: listVehicles
      summary: Pull changed vehicles
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page in revision order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehiclePage' }
        default: { $ref: '#/components/responses/Error' }
  /vehicles/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putVehicle
      summary: Create or update a vehicle
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Vehicle' }
      responses:
        '200':
          description: The stored record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vehicle' }
        default: { $ref: '#/components/responses/Error' }
  /companies:
    get:
      operationId: listCompanies
      summary: Pull changed companies
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page in revision order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CompanyPage' }
        default: { $ref: '#/components/responses/Error' }
  /companies/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putCompany
      summary: Create or update a company
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Company' }
      responses:
        '200':
          description: The stored record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Error' }
  /partners:
    get:
      operationId: listPartners
      summary: Pull changed business partners
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page in revision order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BusinessPartnerPage' }
        default: { $ref: '#/components/responses/Error' }
  /partners/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putPartner
      summary: Create or update a business partner
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BusinessPartner' }
      responses:
        '200':
          description: The stored record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BusinessPartner' }
        default: { $ref: '#/components/responses/Error' }
  /rates:
    get:
      operationId: listRatePeriods
      summary: Pull changed rate periods
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page in revision order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RatePeriodPage' }
        default: { $ref: '#/components/responses/Error' }
  /rates/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/RatePeriodId' } }
    put:
      operationId: putRatePeriod
      summary: Create or update a rate period
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RatePeriod' }
      responses:
        '200':
          description: The stored record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RatePeriod' }
        default: { $ref: '#/components/responses/Error' }
  /locations:
    get:
      operationId: listSavedLocations
      summary: Pull changed saved locations
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page in revision order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedLocationPage' }
        default: { $ref: '#/components/responses/Error' }
  /locations/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putSavedLocation
      summary: Create or update a saved location
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedLocation' }
      responses:
        '200':
          description: The stored record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedLocation' }
        default: { $ref: '#/components/responses/Error' }
  /odometer-readings:
    get:
      operationId: listOdometerReadings
      summary: Pull changed odometer readings
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page in revision order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OdometerReadingPage' }
        default: { $ref: '#/components/responses/Error' }
  /odometer-readings/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putOdometerReading
      summary: Create or update an odometer reading
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OdometerReading' }
      responses:
        '200':
          description: The stored record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OdometerReading' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    RecordId:
      name: id
      in: path
      required: true
      description: Equals `id` in the request body.
      schema: { $ref: '#/components/schemas/Id' }
    Since:
      name: since
      in: query
      description: Returns records with a higher revision. Pass `nextSince` of the previous page.
      schema: { type: integer, format: int64, minimum: 0, default: 0 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 500, default: 500 }
  responses:
    Error:
      description: A 4xx or 5xx answer.
      headers:
        Retry-After:
          description: Seconds to wait; sent with 429.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    TripConflict:
      description: The write is rejected; the body carries the server's copies.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/TripConflictError' }
  schemas:
    Id: { type: string, format: uuid }
    Timestamp: { type: string, format: date-time }
    Revision: { type: integer, format: int64, minimum: 0 }
    Name: { type: string, minLength: 1, maxLength: 200, pattern: '^[^\x00]*$' }
    ShortText: { type: string, maxLength: 200, pattern: '^[^\x00]*$' }
    Email:
      type: string
      description: Matched regardless of letter case and outer spaces.
      maxLength: 254
      pattern: '^[^\x00]*$'
    TripRevision:
      type: integer
      format: int64
      minimum: 0
      description: |
        In a response, the revision of the stored copy; always present. In a request, the revision that the writer last
        saw (0 for none). It is stale if another session has written the trip since. Omit it to skip that check.
    TripOrigin: { type: string, enum: [recorded, manual, derived] }
    RatePeriodId:
      type: string
      description: The period's `validFrom` date, or `initial` for the first period, which has no start.
      pattern: '^(initial|[0-9]{4}-[0-9]{2}-[0-9]{2})$'
    ApiError:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string, enum: [invalid_request, unknown_reference, invalid_code, invalid_receipt, unauthorized, account_deleted, billing_unavailable, not_found, payload_too_large, too_many_attempts, rate_limited, unavailable, internal] }
        message: { type: string }
        field: { type: string, description: The invalid parameter or body field. }
    TripConflictError:
      type: object
      additionalProperties: false
      required: [code, message, trips, tombstones]
      properties:
        code: { type: string, enum: [trip_finalised, trip_deleted, revision_conflict] }
        message: { type: string }
        trips: { type: array, items: { $ref: '#/components/schemas/Trip' } }
        tombstones: { type: array, items: { $ref: '#/components/schemas/TripTombstone' } }
    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        language: { type: string, enum: [de, en], description: Language of the mail; German if omitted. }
    SignInVerification:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, pattern: '^[0-9]{6}$' }
    Session:
      type: object
      additionalProperties: false
      required: [token, account]
      properties:
        token: { type: string, description: Valid until revoked or unused for 90 days. }
        account: { $ref: '#/components/schemas/Account' }
    Account:
      type: object
      additionalProperties: false
      required: [id, email, createdAt, freeTripsUsed, premiumUntil, rateBusinessCentPerKm, rateCommuteCentPerKm, revision, collectionRevisions]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        freeTripsUsed: { type: integer, description: 'Distinct recorded and manual trips, tombstones included.' }
        premiumUntil: { type: string, format: date-time, nullable: true }
        rateBusinessCentPerKm: { type: integer, description: Of the current rate period; 30 by default. }
        rateCommuteCentPerKm: { type: integer, description: Of the current rate period; 30 by default. }
        revision: { $ref: '#/components/schemas/Revision' }
        collectionRevisions: { $ref: '#/components/schemas/CollectionRevisions' }
    CollectionRevisions:
      type: object
      description: The highest revision in each collection; 0 if it is empty.
      additionalProperties: false
      required: [vehicles, companies, partners, ratePeriods, savedLocations, odometerReadings, trips, changeLogEntries]
      properties:
        vehicles: { $ref: '#/components/schemas/Revision' }
        companies: { $ref: '#/components/schemas/Revision' }
        partners: { $ref: '#/components/schemas/Revision' }
        ratePeriods: { $ref: '#/components/schemas/Revision' }
        savedLocations: { $ref: '#/components/schemas/Revision' }
        odometerReadings: { $ref: '#/components/schemas/Revision' }
        trips: { $ref: '#/components/schemas/Revision' }
        changeLogEntries: { $ref: '#/components/schemas/Revision' }
    PurchaseReceipt:
      type: object
      additionalProperties: false
      required: [productId, receipt]
      properties:
        productId: { type: string, enum: [premium_monthly, premium_yearly] }
        receipt: { type: string, maxLength: 100000, pattern: '^[^\x00]*$' }
    Trip:
      type: object
      description: |
        `endAt` is at least `startAt`, and `odoEnd` at least `odoStart`. A reviewed or finalised trip has a category, and
        if that is `business`, a purpose and a partner. The two `finalised…` fields are copies made when finalising.
      additionalProperties: false
      required: [id, vehicleId, companyId, startAt, endAt, startUtcOffsetMinutes, endUtcOffsetMinutes, startAddress, endAddress, startLat, startLon, endLat, endLon, gpsKm, odoStart, odoEnd, category, purpose, partnerId, notes, status, origin, sourceTripIds, simplifiedRoute, finalisedPartnerName, finalisedVehiclePlate, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        vehicleId: { $ref: '#/components/schemas/Id' }
        companyId: { $ref: '#/components/schemas/Id' }
        startAt: { $ref: '#/components/schemas/Timestamp' }
        endAt: { $ref: '#/components/schemas/Timestamp' }
        startUtcOffsetMinutes: { type: integer, minimum: -840, maximum: 840 }
        endUtcOffsetMinutes: { type: integer, minimum: -840, maximum: 840 }
        startAddress: { $ref: '#/components/schemas/ShortText' }
        endAddress: { $ref: '#/components/schemas/ShortText' }
        startLat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        startLon: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
        endLat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        endLon: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
        gpsKm: { type: number, format: double, minimum: 0, maximum: 99999.9, description: Rounded to one decimal. Entered by the user on a manual trip. }
        odoStart: { type: integer, minimum: 0, maximum: 9999999, nullable: true }
        odoEnd: { type: integer, minimum: 0, maximum: 9999999, nullable: true }
        category: { type: string, enum: [unclassified, business, private, commute] }
        purpose: { $ref: '#/components/schemas/ShortText' }
        partnerId: { type: string, format: uuid, nullable: true }
        notes: { type: string, maxLength: 4000, pattern: '^[^\x00]*$' }
        status: { type: string, enum: [draft, reviewed, finalised] }
        origin: { $ref: '#/components/schemas/TripOrigin' }
        sourceTripIds: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Id' }, description: 'All trips that this one was split or merged from, transitively.' }
        simplifiedRoute: { type: string, maxLength: 200000, pattern: '^[?-~]*$', description: Encoded polyline of precision 5; no time or speed. }
        finalisedPartnerName: { $ref: '#/components/schemas/ShortText' }
        finalisedVehiclePlate: { $ref: '#/components/schemas/ShortText' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        revision: { $ref: '#/components/schemas/TripRevision' }
    TripTombstone:
      type: object
      additionalProperties: false
      required: [id, origin]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        origin: { $ref: '#/components/schemas/TripOrigin' }
        revision: { $ref: '#/components/schemas/TripRevision' }
    TripSet:
      type: object
      additionalProperties: false
      required: [trips, tombstones]
      properties:
        trips: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Trip' } }
        tombstones: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/TripTombstone' } }
    ChangeLogEntry:
      type: object
      description: Values of `partner`, `vehicle` and `company` are names, not IDs.
      additionalProperties: false
      required: [id, tripId, field, oldValue, newValue, applied, at, deviceId, deviceName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        tripId: { $ref: '#/components/schemas/Id' }
        field: { type: string, enum: [status, category, purpose, partner, vehicle, company, notes, appendedNote, odoStart, odoEnd, startAddress, endAddress, split, merge] }
        oldValue: { type: string, maxLength: 4000, pattern: '^[^\x00]*$' }
        newValue: { type: string, maxLength: 4000, pattern: '^[^\x00]*$' }
        applied: { type: boolean, description: False if `newValue` lost a conflict with another device. }
        at: { $ref: '#/components/schemas/Timestamp' }
        deviceId: { $ref: '#/components/schemas/Id' }
        deviceName: { $ref: '#/components/schemas/ShortText' }
    ChangeLogBatch:
      type: object
      additionalProperties: false
      required: [entries]
      properties:
        entries: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/ChangeLogEntry' } }
    ChangeLogBatchResult:
      type: object
      additionalProperties: false
      required: [rejectedIds]
      properties:
        rejectedIds: { type: array, items: { $ref: '#/components/schemas/Id' }, description: Entries whose `tripId` is neither a trip nor a tombstone of the user. }
    Vehicle:
      type: object
      additionalProperties: false
      required: [id, name, plate, odometerKm, businessAssetSince, archived, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        plate: { $ref: '#/components/schemas/Name' }
        odometerKm: { type: integer, minimum: 0, maximum: 9999999 }
        businessAssetSince: { type: string, format: date, nullable: true }
        archived: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    Company:
      type: object
      additionalProperties: false
      required: [id, name, chart, expenseAccount, contraAccount, consultantNo, clientNo, fiscalYearStart, postalAddress, commuteDistanceKm, archived, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        chart: { type: string, enum: [SKR03, SKR04] }
        expenseAccount: { type: string, pattern: '^[0-9]{0,9}$' }
        contraAccount: { type: string, pattern: '^[0-9]{0,9}$' }
        consultantNo: { type: string, pattern: '^[0-9]{0,7}$' }
        clientNo: { type: string, pattern: '^[0-9]{0,5}$' }
        fiscalYearStart: { type: string, format: date }
        postalAddress: { type: string, maxLength: 400, pattern: '^[^\x00]*$' }
        commuteDistanceKm: { type: number, format: double, minimum: 0, maximum: 999.9, nullable: true, description: One way. }
        archived: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    BusinessPartner:
      type: object
      additionalProperties: false
      required: [id, name, defaultPurpose, archived, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        defaultPurpose: { type: string, maxLength: 200, pattern: '^[^\x00]*$', nullable: true }
        archived: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    RatePeriod:
      type: object
      additionalProperties: false
      required: [id, rateBusinessCentPerKm, rateCommuteCentPerKm, deleted, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/RatePeriodId' }
        rateBusinessCentPerKm: { type: integer, minimum: 0, maximum: 999 }
        rateCommuteCentPerKm: { type: integer, minimum: 0, maximum: 999 }
        deleted: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    SavedLocation:
      type: object
      additionalProperties: false
      required: [id, name, kind, address, lat, lon, radiusMeters, deleted, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        kind: { type: string, enum: [home, office, client, other] }
        address: { $ref: '#/components/schemas/ShortText' }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusMeters: { type: integer, minimum: 25, maximum: 2000 }
        deleted: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    OdometerReading:
      type: object
      additionalProperties: false
      required: [id, vehicleId, odometerKm, readAt, deleted, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        vehicleId: { $ref: '#/components/schemas/Id' }
        odometerKm: { type: integer, minimum: 0, maximum: 9999999 }
        readAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    TripPage:
      type: object
      additionalProperties: false
      required: [records, tombstones, nextSince, remainingCount]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/Trip' } }
        tombstones: { type: array, items: { $ref: '#/components/schemas/TripTombstone' } }
        nextSince: { $ref: '#/components/schemas/Revision' }
        remainingCount: { type: integer, description: Records after this page. }
    ChangeLogEntryPage:
      type: object
      additionalProperties: false
      required: [records, nextSince, remainingCount]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/ChangeLogEntry' } }
        nextSince: { $ref: '#/components/schemas/Revision' }
        remainingCount: { type: integer, description: Records after this page. }
    VehiclePage:
      type: object
      additionalProperties: false
      required: [records, nextSince, remainingCount]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        nextSince: { $ref: '#/components/schemas/Revision' }
        remainingCount: { type: integer, description: Records after this page. }
    CompanyPage:
      type: object
      additionalProperties: false
      required: [records, nextSince, remainingCount]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/Company' } }
        nextSince: { $ref: '#/components/schemas/Revision' }
        remainingCount: { type: integer, description: Records after this page. }
    BusinessPartnerPage:
      type: object
      additionalProperties: false
      required: [records, nextSince, remainingCount]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/BusinessPartner' } }
        nextSince: { $ref: '#/components/schemas/Revision' }
        remainingCount: { type: integer, description: Records after this page. }
    RatePeriodPage:
      type: object
      additionalProperties: false
      required: [records, nextSince, remainingCount]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/RatePeriod' } }
        nextSince: { $ref: '#/components/schemas/Revision' }
        remainingCount: { type: integer, description: Records after this page. }
    SavedLocationPage:
      type: object
      additionalProperties: false
      required: [records, nextSince, remainingCount]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/SavedLocation' } }
        nextSince: { $ref: '#/components/schemas/Revision' }
        remainingCount: { type: integer, description: Records after this page. }
    OdometerReadingPage:
      type: object
      additionalProperties: false
      required: [records, nextSince, remainingCount]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/OdometerReading' } }
        nextSince: { $ref: '#/components/schemas/Revision' }
        remainingCount: { type: integer, description: Records after this page. }
