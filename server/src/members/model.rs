use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::Caller,
    enums::Role,
    error::{ApiError, ApiResult},
    reliability,
    values::{Name, ShortText},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub id: Uuid,
    pub display_name: String,
    /// The name in payroll exports.
    pub first_name: String,
    pub last_name: String,
    pub role: Role,
    pub active: bool,
    /// The invitation is neither accepted nor revoked. Its id is the member's id.
    pub invite_pending: bool,
    /// False before the invitation is accepted, and after the account is deleted.
    pub has_account: bool,
    #[schema(required)]
    pub email: Option<String>,
    #[schema(required)]
    pub phone: Option<String>,
    /// Null without a rate, and for a lead when the member has no shift in the lead's scope.
    #[schema(required)]
    pub hourly_rate_minor: Option<i64>,
    /// From 0 to 100. Null without history.
    #[schema(required)]
    pub reliability_score: Option<f64>,
    /// A lead's locations. Null is all locations.
    #[schema(required)]
    pub location_ids: Option<Vec<Uuid>>,
}

#[derive(Default)]
pub struct MemberFilter {
    pub id: Option<Uuid>,
    pub search: Option<ShortText>,
    pub active: Option<bool>,
    pub after: Option<(Name, Uuid)>,
    pub limit: i64,
}

/// Returns only members that `caller` may see.
pub async fn load_members(
    db: &mut PgConnection,
    caller: &Caller,
    filter: MemberFilter,
) -> ApiResult<Vec<Member>> {
    let (after_name, after_id) = filter.after.unzip();
    let mut members = sqlx::query_as!(
        Member,
        r#"SELECT id, display_name, first_name, last_name, role, active, location_ids, email, phone,
                  invite_identifier IS NOT NULL AS "invite_pending!",
                  user_id IS NOT NULL AS "has_account!",
                  CASE WHEN is_managed THEN get_hourly_rate(id, $5) END AS hourly_rate_minor,
                  NULL::float8 AS reliability_score
           FROM members
           JOIN member_contacts ON member_contacts.member_id = members.id
           CROSS JOIN LATERAL (
               SELECT $3 OR members.id = $2 OR EXISTS (
                   SELECT FROM shifts
                   WHERE member_id = members.id AND ($4::uuid[] IS NULL OR location_id = ANY($4))
               ) AS is_managed
           ) AS access
           WHERE organization_id = $1 AND ($4 IS NULL OR is_managed)
             AND ($6::uuid IS NULL OR id = $6)
             AND ($7::text IS NULL OR strpos(lower(display_name), lower($7)) > 0)
             AND ($8::boolean IS NULL OR active = $8)
             AND ($9::text IS NULL OR (lower(display_name), id) > (lower($9), $10))
           ORDER BY lower(display_name), id
           LIMIT $11"#,
        caller.organization_id,
        caller.member_id,
        caller.role == Role::Owner,
        caller.get_location_scope(),
        caller.now.to_sqlx(),
        filter.id,
        filter.search.as_deref(),
        filter.active,
        after_name.as_deref(),
        after_id,
        filter.limit,
    )
    .fetch_all(&mut *db)
    .await?;

    let member_ids: Vec<Uuid> = members.iter().map(|member| member.id).collect();
    let scores = reliability::load_scores(db, &member_ids, caller.now).await?;
    for member in &mut members {
        member.reliability_score = scores.get(&member.id).copied();
    }
    Ok(members)
}

pub async fn find_member(
    db: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> ApiResult<Option<Member>> {
    let filter = MemberFilter {
        id: Some(id),
        limit: 1,
        ..MemberFilter::default()
    };
    Ok(load_members(db, caller, filter).await?.pop())
}

/// Fails with `not_found` for a member that `caller` may not see.
pub async fn load_member(db: &mut PgConnection, caller: &Caller, id: Uuid) -> ApiResult<Member> {
    find_member(db, caller, id)
        .await?
        .ok_or_else(|| ApiError::not_found("member", id))
}

/// Derives the initial payroll name, as first and last name, by splitting at the last space.
pub fn split_name(display_name: &str) -> (&str, &str) {
    display_name
        .rsplit_once(' ')
        .map_or((display_name, ""), |(first, last)| (first.trim_end(), last))
}
