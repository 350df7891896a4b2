overlay: 1.0.0
info:
  title: Struct tags of the generated Go types
  version: 1.0.0
actions:
  - description: GORM would otherwise overwrite the client's updatedAt, which decides conflicts.
    target: $.components.schemas.*.properties.updatedAt
    update:
      x-oapi-codegen-extra-tags: { gorm: 'autoUpdateTime:false' }
  - target: $.components.schemas.Trip.properties.sourceTripIds
    update:
      x-go-name: SourceTripIDs
      x-oapi-codegen-extra-tags: { gorm: 'column:source_trip_ids;serializer:json' }
  - target: $.components.schemas.ChangeLogBatchResult.properties.rejectedIds
    update:
      x-go-name: RejectedIDs
  - target: $.components.schemas.TripSet.properties.trips
    update:
      x-oapi-codegen-extra-tags: { validate: 'min=1,unique=ID,dive' }
  - target: $.components.schemas.TripSet.properties.tombstones
    update:
      x-oapi-codegen-extra-tags: { validate: 'min=1,unique=ID' }
  - target: $.components.schemas.RatePeriod.properties.id
    update:
      x-oapi-codegen-extra-tags: { validate: rate_period_id }
  - target: $.components.schemas.Account.properties.collectionRevisions
    update:
      x-oapi-codegen-extra-tags: { gorm: embedded }
