CREATE TYPE pay_schedule AS ENUM ('weekly', 'biweekly', 'semimonthly', 'monthly');
CREATE TYPE plan AS ENUM ('trial', 'paid');
CREATE TYPE member_role AS ENUM ('crew', 'lead', 'owner');

CREATE TABLE organizations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    timezone text NOT NULL,
    currency char(3) NOT NULL,
    plan plan NOT NULL DEFAULT 'trial',
    trial_ends_at timestamptz NOT NULL,
    pay_period pay_schedule NOT NULL DEFAULT 'biweekly',
    pay_period_anchor date NOT NULL,
    overtime_threshold_minutes integer NOT NULL DEFAULT 2400
        CHECK (overtime_threshold_minutes BETWEEN 60 AND 10080),
    -- ISO 8601 weekday: 1 is Monday.
    workweek_start_day smallint NOT NULL DEFAULT 1 CHECK (workweek_start_day BETWEEN 1 AND 7),
    setup_minutes integer NOT NULL DEFAULT 0 CHECK (setup_minutes BETWEEN 0 AND 720),
    teardown_minutes integer NOT NULL DEFAULT 0 CHECK (teardown_minutes BETWEEN 0 AND 720),
    import_key_hash text UNIQUE,
    created_at timestamptz NOT NULL
);

-- An invited member has invite_identifier and no user. A deleted account leaves neither.
CREATE TABLE members (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    invite_identifier text,
    display_name text NOT NULL,
    first_name text NOT NULL,
    last_name text NOT NULL,
    role member_role NOT NULL,
    -- A lead's scope. NULL is all locations, including future ones.
    location_ids uuid[],
    active boolean NOT NULL DEFAULT true,
    -- Stored as it is, so that the member can copy their feed address again.
    calendar_token text UNIQUE,
    created_at timestamptz NOT NULL,
    UNIQUE (organization_id, id),
    CONSTRAINT members_user_unique UNIQUE (user_id, organization_id),
    CONSTRAINT members_invite_unique UNIQUE (invite_identifier, organization_id),
    CHECK (user_id IS NULL OR invite_identifier IS NULL),
    CHECK (role = 'lead' OR location_ids IS NULL)
);
CREATE INDEX ON members (organization_id, lower(display_name), id);
CREATE INDEX members_managers ON members (organization_id) WHERE role <> 'crew' AND active;

CREATE VIEW member_contacts AS
SELECT
    members.id AS member_id,
    coalesce(
        (SELECT identifier FROM identifiers
         WHERE user_id = members.user_id AND identifier LIKE '%@%'
         ORDER BY verified_at DESC, id DESC LIMIT 1),
        CASE WHEN invite_identifier LIKE '%@%' THEN invite_identifier END
    ) AS email,
    coalesce(
        (SELECT identifier FROM identifiers
         WHERE user_id = members.user_id AND identifier NOT LIKE '%@%'
         ORDER BY verified_at DESC, id DESC LIMIT 1),
        CASE WHEN invite_identifier NOT LIKE '%@%' THEN invite_identifier END
    ) AS phone
FROM members;

CREATE TABLE member_rates (
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    -- NULL for a member's first rate, which has no start.
    effective_at timestamptz,
    hourly_rate_minor bigint NOT NULL CHECK (hourly_rate_minor >= 0),
    UNIQUE NULLS NOT DISTINCT (member_id, effective_at)
);

-- Returns NULL for a member without a rate.
CREATE FUNCTION get_hourly_rate(target_member_id uuid, instant timestamptz) RETURNS bigint
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (
        SELECT hourly_rate_minor FROM member_rates
        WHERE member_id = target_member_id AND (effective_at IS NULL OR effective_at <= instant)
        ORDER BY effective_at DESC NULLS LAST LIMIT 1
    );
END $$;

CREATE TYPE audit_action AS ENUM (
    'entry_created', 'entry_edited', 'entry_approved', 'entry_repriced',
    'shift_removed', 'no_show_excused', 'period_locked', 'period_unlocked'
);

CREATE TABLE audit_log (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    actor_member_id uuid NOT NULL REFERENCES members,
    action audit_action NOT NULL,
    -- A shift, for shift and entry actions, or a pay period. The row may no longer exist.
    subject_id uuid NOT NULL,
    before jsonb,
    after jsonb,
    note text,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_log (organization_id, subject_id, id);
CREATE INDEX ON audit_log (actor_member_id);

CREATE FUNCTION reject_audit_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM organizations WHERE id = OLD.organization_id) THEN
        RETURN OLD;
    END IF;
    RAISE EXCEPTION 'audit_log is append-only';
END $$;

CREATE TRIGGER audit_log_append_only BEFORE UPDATE OR DELETE ON audit_log
FOR EACH ROW EXECUTE FUNCTION reject_audit_log_change();
