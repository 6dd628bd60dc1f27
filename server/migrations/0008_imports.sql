CREATE TABLE import_runs (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    source booking_source NOT NULL,
    created_count integer NOT NULL,
    updated_count integer NOT NULL,
    unchanged_count integer NOT NULL,
    error_count integer NOT NULL,
    errors jsonb NOT NULL,
    -- Set when the whole input was refused, which counts as one error.
    failure jsonb,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON import_runs (organization_id, created_at, id);

CREATE TABLE import_column_mappings (
    organization_id uuid PRIMARY KEY REFERENCES organizations ON DELETE CASCADE,
    mapping jsonb NOT NULL
);
