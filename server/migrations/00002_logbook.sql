-- Clients choose record IDs, so every key includes user_id. The composite foreign keys make it impossible to refer to
-- another user's record. Their names are the API fields that an `unknown_reference` error reports.
--
-- Every revision is positive. The predicate on the revision indexes only reserves them for queries that repeat it.
-- Without it, a plan cached while a table is small uses them for lookups by ID, and reads all of a user's rows.

-- +goose Up
CREATE TABLE vehicles (
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                   uuid NOT NULL,
    name                 text NOT NULL,
    plate                text NOT NULL,
    odometer_km          integer NOT NULL,
    business_asset_since date,
    archived             boolean NOT NULL,
    updated_at           timestamptz NOT NULL,
    revision             bigint NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX ON vehicles (user_id, revision) WHERE revision > 0;

CREATE TABLE companies (
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                  uuid NOT NULL,
    name                text NOT NULL,
    chart               text NOT NULL,
    expense_account     text NOT NULL,
    contra_account      text NOT NULL,
    consultant_no       text NOT NULL,
    client_no           text NOT NULL,
    fiscal_year_start   date NOT NULL,
    postal_address      text NOT NULL,
    commute_distance_km double precision,
    archived            boolean NOT NULL,
    updated_at          timestamptz NOT NULL,
    revision            bigint NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX ON companies (user_id, revision) WHERE revision > 0;

CREATE TABLE partners (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id              uuid NOT NULL,
    name            text NOT NULL,
    default_purpose text,
    archived        boolean NOT NULL,
    updated_at      timestamptz NOT NULL,
    revision        bigint NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX ON partners (user_id, revision) WHERE revision > 0;

CREATE TABLE rate_periods (
    user_id                   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                        text COLLATE "C" NOT NULL, -- 'initial' or the first day as YYYY-MM-DD
    rate_business_cent_per_km integer NOT NULL,
    rate_commute_cent_per_km  integer NOT NULL,
    deleted                   boolean NOT NULL,
    updated_at                timestamptz NOT NULL,
    revision                  bigint NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX ON rate_periods (user_id, revision) WHERE revision > 0;

CREATE TABLE saved_locations (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id            uuid NOT NULL,
    name          text NOT NULL,
    kind          text NOT NULL,
    address       text NOT NULL,
    lat           double precision NOT NULL,
    lon           double precision NOT NULL,
    radius_meters integer NOT NULL,
    deleted       boolean NOT NULL,
    updated_at    timestamptz NOT NULL,
    revision      bigint NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX ON saved_locations (user_id, revision) WHERE revision > 0;

CREATE TABLE odometer_readings (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id          uuid NOT NULL,
    vehicle_id  uuid NOT NULL,
    odometer_km integer NOT NULL,
    read_at     timestamptz NOT NULL,
    deleted     boolean NOT NULL,
    updated_at  timestamptz NOT NULL,
    revision    bigint NOT NULL,
    PRIMARY KEY (user_id, id),
    CONSTRAINT "vehicleId" FOREIGN KEY (user_id, vehicle_id) REFERENCES vehicles
);
CREATE UNIQUE INDEX ON odometer_readings (user_id, revision) WHERE revision > 0;

CREATE TABLE trips (
    user_id                  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                       uuid NOT NULL,
    vehicle_id               uuid NOT NULL,
    company_id               uuid NOT NULL,
    start_at                 timestamptz NOT NULL,
    end_at                   timestamptz NOT NULL,
    start_utc_offset_minutes integer NOT NULL,
    end_utc_offset_minutes   integer NOT NULL,
    start_address            text NOT NULL,
    end_address              text NOT NULL,
    start_lat                double precision,
    start_lon                double precision,
    end_lat                  double precision,
    end_lon                  double precision,
    gps_km                   numeric(6, 1) NOT NULL,
    odo_start                integer,
    odo_end                  integer,
    category                 text NOT NULL,
    purpose                  text NOT NULL,
    partner_id               uuid,
    notes                    text NOT NULL,
    status                   text NOT NULL,
    origin                   text NOT NULL,
    source_trip_ids          jsonb NOT NULL,
    simplified_route         text NOT NULL,
    finalised_partner_name   text NOT NULL,
    finalised_vehicle_plate  text NOT NULL,
    updated_at               timestamptz NOT NULL,
    revision                 bigint NOT NULL,
    writer_session_id        uuid NOT NULL, -- No foreign key: the session may be revoked later.
    PRIMARY KEY (user_id, id),
    CONSTRAINT "vehicleId" FOREIGN KEY (user_id, vehicle_id) REFERENCES vehicles,
    CONSTRAINT "companyId" FOREIGN KEY (user_id, company_id) REFERENCES companies,
    CONSTRAINT "partnerId" FOREIGN KEY (user_id, partner_id) REFERENCES partners
);
CREATE UNIQUE INDEX ON trips (user_id, revision) WHERE revision > 0;

CREATE TABLE trip_tombstones (
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id       uuid NOT NULL,
    origin   text NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX ON trip_tombstones (user_id, revision) WHERE revision > 0;

-- Every trip that a user has or had. An ID is in exactly one of the two tables.
CREATE VIEW known_trips AS
    SELECT user_id, id, origin, revision FROM trips
    UNION ALL
    SELECT user_id, id, origin, revision FROM trip_tombstones;

CREATE TABLE change_log_entries (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id          uuid NOT NULL,
    trip_id     uuid NOT NULL, -- In known_trips, which a foreign key cannot refer to.
    field       text NOT NULL,
    old_value   text NOT NULL,
    new_value   text NOT NULL,
    applied     boolean NOT NULL,
    at          timestamptz NOT NULL,
    device_id   uuid NOT NULL,
    device_name text NOT NULL,
    revision    bigint NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE UNIQUE INDEX ON change_log_entries (user_id, revision) WHERE revision > 0;

-- +goose Down
DROP VIEW known_trips;
DROP TABLE change_log_entries, trip_tombstones, trips, odometer_readings, saved_locations, rate_periods, partners,
    companies, vehicles;
