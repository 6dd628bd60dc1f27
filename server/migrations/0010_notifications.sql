CREATE TYPE notification_kind AS ENUM (
    'shift_assigned', 'shift_changed', 'shift_cancelled', 'shift_reminder', 'missing_checkout',
    'hours_edited', 'no_show', 'shift_declined'
);

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    kind notification_kind NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    -- Both are NULL when the notification covers several shifts.
    shift_id uuid REFERENCES shifts ON DELETE SET NULL,
    booking_id uuid REFERENCES bookings ON DELETE SET NULL,
    read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (member_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (member_id) WHERE NOT read;
CREATE INDEX ON notifications (shift_id);
CREATE INDEX ON notifications (booking_id);

-- Undelivered messages. A row is deleted when its transport accepts it.
CREATE TABLE outbox (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    -- NULL before the first attempt.
    next_attempt_at timestamptz
);
CREATE INDEX ON outbox (next_attempt_at NULLS FIRST, id);
CREATE INDEX ON outbox (member_id);
