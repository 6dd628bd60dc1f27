CREATE TYPE proposal_state AS ENUM ('proposed', 'accepted', 'rejected', 'applied');

CREATE TABLE staff_proposals (
    id uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    month date NOT NULL CHECK (extract(day FROM month) = 1),
    booking_id uuid NOT NULL,
    member_id uuid NOT NULL,
    reason text NOT NULL,
    state proposal_state NOT NULL DEFAULT 'proposed',
    UNIQUE (booking_id, member_id),
    FOREIGN KEY (organization_id, booking_id)
        REFERENCES bookings (organization_id, id) ON DELETE CASCADE,
    FOREIGN KEY (organization_id, member_id)
        REFERENCES members (organization_id, id) ON DELETE CASCADE
);
CREATE INDEX ON staff_proposals (organization_id, month);
CREATE INDEX ON staff_proposals (member_id);
