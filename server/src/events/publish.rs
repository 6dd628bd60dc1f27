use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

pub const CHANNEL: &str = "crewpin_events";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Topic {
    Shifts,
    Bookings,
    Locations,
    Members,
    Availability,
    Timesheets,
    Payroll,
    Staffing,
    Imports,
    Notifications,
    Organization,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct Change {
    pub organization_id: Uuid,
    pub topic: Topic,
    /// The affected location. `None` when there are several, or none.
    pub location_id: Option<Uuid>,
    /// The affected member. `None` when there are several, or none.
    pub member_id: Option<Uuid>,
}

impl Change {
    pub fn new(organization_id: Uuid, topic: Topic) -> Self {
        Self {
            organization_id,
            topic,
            location_id: None,
            member_id: None,
        }
    }

    pub fn with_location(self, location_id: Uuid) -> Self {
        Self {
            location_id: Some(location_id),
            ..self
        }
    }

    pub fn with_member(self, member_id: Uuid) -> Self {
        Self {
            member_id: Some(member_id),
            ..self
        }
    }
}

/// The payload of a notification on [`CHANNEL`].
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub enum Event {
    Change(Change),
    /// A session or a membership of the user changed, so their streams must be authorized again.
    AccessChange {
        user_id: Uuid,
    },
}

impl Event {
    pub fn to_payload(self) -> String {
        json!(self).to_string()
    }
}

/// Listeners receive the change when the transaction commits.
pub async fn publish_change(db: &mut PgConnection, change: Change) -> sqlx::Result<()> {
    publish_events(db, [Event::Change(change)]).await
}

pub async fn publish_access_change(db: &mut PgConnection, user_ids: &[Uuid]) -> sqlx::Result<()> {
    let events = user_ids
        .iter()
        .map(|&user_id| Event::AccessChange { user_id });
    publish_events(db, events.collect::<Vec<_>>()).await
}

pub async fn publish_events(
    db: &mut PgConnection,
    events: impl IntoIterator<Item = Event>,
) -> sqlx::Result<()> {
    let payloads: Vec<String> = events.into_iter().map(Event::to_payload).collect();
    sqlx::query!(
        "SELECT FROM unnest($2::text[]) AS payload, pg_notify($1, payload)",
        CHANNEL,
        &payloads
    )
    .execute(db)
    .await?;
    Ok(())
}
