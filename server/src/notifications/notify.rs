use itertools::Itertools;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    NotificationKind,
    wording::{ShiftSummary, format_body, format_title, get_next_step},
};
use crate::{
    error::ApiResult,
    events::{Change, Event, Topic, publish_events},
    messaging::outbox::{OutgoingMessage, enqueue_messages},
    time_zones::get_time_zone,
};

/// Writes one inbox item, and one outbox message, for each member that the shifts concern.
///
/// Call it in the transaction of the change: after an insert or an update, and before a delete.
pub async fn notify_shift_change(
    db: &mut PgConnection,
    kind: NotificationKind,
    shift_ids: &[Uuid],
    now: Timestamp,
) -> ApiResult<()> {
    if shift_ids.is_empty() {
        return Ok(());
    }
    let rows = load_recipient_shifts(db, kind, shift_ids).await?;
    let drafts: Vec<Draft> = rows
        .chunk_by(|left, right| left.recipient_id == right.recipient_id)
        .map(|rows| Draft::new(kind, rows))
        .try_collect()?;

    insert_notifications(db, kind, &drafts, now).await?;
    enqueue_messages(
        db,
        drafts
            .iter()
            .filter_map(|draft| draft.to_message(kind))
            .collect(),
    )
    .await?;
    let events: Vec<Event> = drafts.iter().map(Draft::to_event).collect();
    Ok(publish_events(db, events).await?)
}

struct RecipientShift {
    recipient_id: Uuid,
    /// `None` when the recipient has no account or turned notifications off.
    address: Option<String>,
    organization_id: Uuid,
    organization_name: String,
    shift_id: Uuid,
    booking_id: Option<Uuid>,
    member_name: String,
    client_name: Option<String>,
    location_name: String,
    timezone: String,
    starts_at: jiff_sqlx::Timestamp,
    ends_at: jiff_sqlx::Timestamp,
    decline_reason: Option<String>,
}

impl RecipientShift {
    fn to_summary(&self) -> ApiResult<ShiftSummary> {
        let time_zone = get_time_zone(&self.timezone)?;
        Ok(ShiftSummary {
            member_name: self.member_name.clone(),
            client_name: self.client_name.clone(),
            location_name: self.location_name.clone(),
            starts_at: self
                .starts_at
                .to_jiff()
                .to_zoned_datetime(time_zone.clone()),
            ends_at: self.ends_at.to_jiff().to_zoned_datetime(time_zone),
            decline_reason: self.decline_reason.clone(),
        })
    }
}

async fn load_recipient_shifts(
    db: &mut PgConnection,
    kind: NotificationKind,
    shift_ids: &[Uuid],
) -> sqlx::Result<Vec<RecipientShift>> {
    sqlx::query_as!(
        RecipientShift,
        r#"SELECT recipient.id AS "recipient_id!",
                  CASE WHEN users.notifications_enabled THEN coalesce(email, phone) END AS address,
                  shifts.organization_id, organizations.name AS organization_name,
                  shifts.id AS shift_id, shifts.booking_id, worker.display_name AS member_name,
                  bookings.client_name AS "client_name?", locations.name AS location_name,
                  locations.timezone, shifts.starts_at, shifts.ends_at, shifts.decline_reason
           FROM shifts
           JOIN organizations ON organizations.id = shifts.organization_id
           JOIN locations ON locations.id = shifts.location_id
           JOIN members AS worker ON worker.id = shifts.member_id
           LEFT JOIN bookings ON bookings.id = shifts.booking_id
           CROSS JOIN LATERAL (
               SELECT worker.id, worker.user_id WHERE NOT $2 AND worker.active
               UNION ALL
               SELECT id, user_id FROM members
               WHERE $2 AND organization_id = shifts.organization_id AND role <> 'crew' AND active
                 AND id <> worker.id AND (location_ids IS NULL OR shifts.location_id = ANY(location_ids))
           ) AS recipient
           JOIN member_contacts ON member_contacts.member_id = recipient.id
           LEFT JOIN users ON users.id = recipient.user_id
           WHERE shifts.id = ANY($1)
           ORDER BY recipient.id, shifts.starts_at, shifts.id"#,
        shift_ids,
        kind.is_for_managers(),
    )
    .fetch_all(db)
    .await
}

/// One recipient's notification.
struct Draft<'a> {
    first_row: &'a RecipientShift,
    has_single_shift: bool,
    title: String,
    body: String,
}

impl<'a> Draft<'a> {
    /// `rows` is not empty, and has one recipient.
    fn new(kind: NotificationKind, rows: &'a [RecipientShift]) -> ApiResult<Self> {
        let shifts: Vec<ShiftSummary> =
            rows.iter().map(RecipientShift::to_summary).try_collect()?;
        Ok(Self {
            first_row: &rows[0],
            has_single_shift: rows.len() == 1,
            title: format_title(kind, &shifts),
            body: format_body(kind, &shifts),
        })
    }

    fn to_message(&self, kind: NotificationKind) -> Option<OutgoingMessage> {
        let subject = format!("{}: {}", self.first_row.organization_name, self.title);
        Some(OutgoingMessage {
            member_id: self.first_row.recipient_id,
            recipient: self.first_row.address.clone()?,
            body: format!("{subject}\n\n{}\n\n{}", self.body, get_next_step(kind)),
            subject,
        })
    }

    fn to_event(&self) -> Event {
        let change = Change::new(self.first_row.organization_id, Topic::Notifications);
        Event::Change(change.with_member(self.first_row.recipient_id))
    }
}

async fn insert_notifications(
    db: &mut PgConnection,
    kind: NotificationKind,
    drafts: &[Draft<'_>],
    now: Timestamp,
) -> sqlx::Result<()> {
    let (ids, member_ids, titles, bodies, shift_ids, booking_ids): (
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
    ) = drafts
        .iter()
        .map(|draft| {
            let linked_row = draft.has_single_shift.then_some(draft.first_row);
            (
                Uuid::now_v7(),
                draft.first_row.recipient_id,
                draft.title.as_str(),
                draft.body.as_str(),
                linked_row.map(|row| row.shift_id),
                linked_row.and_then(|row| row.booking_id),
            )
        })
        .collect();
    sqlx::query!(
        "INSERT INTO notifications (kind, created_at, id, member_id, title, body, shift_id, booking_id)
         SELECT $1, $2, * FROM unnest($3::uuid[], $4::uuid[], $5::text[], $6::text[], $7::uuid[], $8::uuid[])",
        kind,
        now.to_sqlx(),
        &ids,
        &member_ids,
        &titles as &[&str],
        &bodies as &[&str],
        &shift_ids as &[Option<Uuid>],
        &booking_ids as &[Option<Uuid>],
    )
    .execute(db)
    .await?;
    Ok(())
}
