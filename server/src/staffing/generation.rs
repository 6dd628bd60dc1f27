use axum::extract::State;
use crewpin_solver::fill_open_seats;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    draft::Draft,
    month::{Month, MonthRequest},
    plan::{StaffPlan, build_plan},
    run_blocking,
    wording::describe_candidate,
};
use crate::{
    access::{Caller, OwnerAccess},
    enums::ProposalState,
    error::{ApiError, ApiResult},
    events::{Change, Topic, publish_change},
    http::Json,
    state::AppState,
};

/// New rows, as one vector for each column.
#[derive(Default)]
struct NewProposals {
    ids: Vec<Uuid>,
    booking_ids: Vec<Uuid>,
    member_ids: Vec<Uuid>,
    reasons: Vec<String>,
}

/// Replaces a month's undecided proposals. Accepted rows stay, and rejected pairs are not repeated.
#[utoipa::path(post, path = "/staff/proposals", request_body = MonthRequest, responses((status = OK, body = StaffPlan)))]
pub async fn generate_proposals(
    State(state): State<AppState>,
    OwnerAccess(caller, mut db): OwnerAccess,
    Json(request): Json<MonthRequest>,
) -> ApiResult<Json<StaffPlan>> {
    let month = request.resolve(&caller)?;
    if month.instants.end <= caller.now {
        let reason = format!("must not have ended, got {}", month.first_date);
        return Err(ApiError::validation("month", reason));
    }
    let draft = Draft::load(&mut db, &caller, month).await?;
    // No connection or lock is held while solving. A proposal that a concurrent change makes
    // invalid is reported as a conflict on the next read, and skipped by approval.
    drop(db);
    let (proposals, mut draft) = run_blocking(move || Ok((solve_draft(&draft)?, draft))).await?;

    let mut tx = state
        .schedule_locks
        .begin_transaction(&[caller.organization_id])
        .await?;
    replace_proposals(&mut tx, &caller, &draft.roster.month, &proposals).await?;
    draft.reload_proposals(&mut tx, &caller).await?;
    publish_change(
        &mut tx,
        Change::new(caller.organization_id, Topic::Staffing),
    )
    .await?;
    tx.commit().await?;
    run_blocking(move || build_plan(draft)).await.map(Json)
}

fn solve_draft(draft: &Draft) -> ApiResult<NewProposals> {
    let problem = draft.build_problem()?;
    let (mut schedule, _) = draft.schedule_proposals(&problem, &[ProposalState::Accepted]);
    let mut proposals = NewProposals::default();
    for pair in fill_open_seats(&mut schedule).assignments {
        let candidate = schedule.describe_candidate(pair.event_index, pair.member_index);
        proposals.ids.push(Uuid::now_v7());
        proposals
            .booking_ids
            .push(draft.bookings[pair.event_index].id);
        proposals
            .member_ids
            .push(draft.roster.members[pair.member_index].id);
        proposals
            .reasons
            .push(describe_candidate(&draft.roster, candidate));
    }
    Ok(proposals)
}

async fn replace_proposals(
    db: &mut PgConnection,
    caller: &Caller,
    month: &Month,
    proposals: &NewProposals,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM staff_proposals WHERE organization_id = $1 AND month = $2 AND state = 'proposed'",
        caller.organization_id,
        month.first_date.to_sqlx(),
    )
    .execute(&mut *db)
    .await?;
    // A pair already has a row if its shift was removed after approval, if its booking moved here
    // from another month, or if the owner decided on it while the solver ran. A decision stays.
    // The join drops a member whose invitation was revoked meanwhile.
    sqlx::query!(
        "INSERT INTO staff_proposals AS existing (organization_id, month, id, booking_id, member_id, reason)
         SELECT $1, $2, input.*
         FROM unnest($3::uuid[], $4::uuid[], $5::uuid[], $6::text[])
             AS input (id, booking_id, member_id, reason)
         JOIN members ON members.id = input.member_id
         ON CONFLICT (booking_id, member_id) DO UPDATE
         SET month = excluded.month, reason = excluded.reason, state = 'proposed'
         WHERE existing.state = 'applied' OR (existing.month <> $2 AND existing.state <> 'rejected')",
        caller.organization_id,
        month.first_date.to_sqlx(),
        &proposals.ids,
        &proposals.booking_ids,
        &proposals.member_ids,
        &proposals.reasons,
    )
    .execute(db)
    .await?;
    Ok(())
}
