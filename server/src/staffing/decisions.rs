//! Accepting, rejecting and swapping proposals.

use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    draft::{Draft, PENDING_STATES},
    model::{ProposalConflict, StaffProposal},
    month::{Month, MonthRequest},
    run_blocking,
    wording::describe_candidate,
};
use crate::{
    access::{Caller, OwnerAccess},
    enums::ProposalState,
    error::{ApiError, ApiResult, ErrorCode},
    events::{Change, Topic, publish_change},
    http::{Json, Path},
    members::load_member,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProposalUpdate {
    /// Any state but `applied`.
    state: Option<ProposalState>,
    /// Swaps in another member, who must be eligible.
    member_id: Option<Uuid>,
}

/// Accepts, rejects, resets or swaps a proposal that is not applied.
#[utoipa::path(patch, path = "/staff/proposals/{id}", params(("id" = Uuid, Path)), request_body = ProposalUpdate, responses((status = OK, body = StaffProposal)))]
pub async fn update_proposal(
    OwnerAccess(caller, db): OwnerAccess,
    Path(id): Path<Uuid>,
    Json(update): Json<ProposalUpdate>,
) -> ApiResult<Json<StaffProposal>> {
    if update.state == Some(ProposalState::Applied) {
        return Err(ApiError::validation(
            "state",
            "becomes applied only through approval",
        ));
    }
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let mut proposal = load_open_proposal(&mut tx, &caller, id).await?;
    proposal.state = update.state.unwrap_or(proposal.state);
    if let Some(member_id) = update.member_id.filter(|&id| id != proposal.member_id) {
        proposal.reason = prepare_swap(&mut tx, &caller, &proposal, member_id).await?;
        proposal.member_id = member_id;
    }
    sqlx::query!(
        "UPDATE staff_proposals SET member_id = $2, reason = $3, state = $4 WHERE id = $1",
        id,
        proposal.member_id,
        proposal.reason,
        proposal.state as ProposalState,
    )
    .execute(&mut *tx)
    .await?;
    publish_change(
        &mut tx,
        Change::new(caller.organization_id, Topic::Staffing),
    )
    .await?;
    tx.commit().await?;
    Ok(Json(proposal))
}

/// Checks that the member can take the proposal's seat, and returns the new reason.
async fn prepare_swap(
    db: &mut PgConnection,
    caller: &Caller,
    proposal: &StaffProposal,
    member_id: Uuid,
) -> ApiResult<String> {
    load_member(db, caller, member_id).await?;
    let booking_id = proposal.booking_id;
    let draft = load_draft_without(db, caller, proposal).await?;
    let reason = run_blocking(move || {
        let problem = draft.build_problem()?;
        let (schedule, _) = draft.schedule_proposals(&problem, &PENDING_STATES);
        let pair = (draft.check_pair(&schedule, booking_id, member_id))
            .map_err(|conflict| create_conflict_error(booking_id, conflict))?;
        let candidate = schedule.describe_candidate(pair.event_index, pair.member_index);
        Ok(describe_candidate(&draft.roster, candidate))
    })
    .await?;
    // An eligible member's row for this booking occupies no seat, but a pair is unique.
    sqlx::query!(
        "DELETE FROM staff_proposals WHERE booking_id = $1 AND member_id = $2",
        booking_id,
        member_id
    )
    .execute(db)
    .await?;
    Ok(reason)
}

pub fn create_conflict_error(booking_id: Uuid, conflict: ProposalConflict) -> ApiError {
    let code = match conflict {
        ProposalConflict::Overlap => ErrorCode::ShiftOverlap,
        _ => ErrorCode::InvalidState,
    };
    let message = format!(
        "the swap on booking {booking_id} has the conflict {}",
        json!(conflict)
    );
    ApiError::new(code, message).with_detail("conflict", json!(conflict))
}

/// Fails with `invalid_state` for an applied proposal.
pub async fn load_open_proposal(
    db: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> ApiResult<StaffProposal> {
    let proposal = sqlx::query_as!(
        StaffProposal,
        "SELECT id, month, booking_id, member_id, reason, state FROM staff_proposals
         WHERE organization_id = $1 AND id = $2",
        caller.organization_id,
        id,
    )
    .fetch_optional(db)
    .await?
    .ok_or_else(|| ApiError::not_found("proposal", id))?;
    if proposal.state == ProposalState::Applied {
        let message = format!("proposal {id} is already applied");
        return Err(ApiError::new(ErrorCode::InvalidState, message));
    }
    Ok(proposal)
}

/// Loads the proposal's month with the proposal's seat open.
pub async fn load_draft_without(
    db: &mut PgConnection,
    caller: &Caller,
    proposal: &StaffProposal,
) -> ApiResult<Draft> {
    let month = Month::from_date(proposal.month.to_jiff(), &caller.time_zone)?;
    let mut draft = Draft::load(db, caller, month).await?;
    draft.proposals.retain(|other| other.id != proposal.id);
    Ok(draft)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcceptAllResult {
    accepted_count: u64,
}

/// Accepts every undecided proposal of a month.
#[utoipa::path(post, path = "/staff/proposals/accept", request_body = MonthRequest, responses((status = OK, body = AcceptAllResult)))]
pub async fn accept_all_proposals(
    OwnerAccess(caller, db): OwnerAccess,
    Json(request): Json<MonthRequest>,
) -> ApiResult<Json<AcceptAllResult>> {
    let month = request.resolve(&caller)?;
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let result = sqlx::query!(
        "UPDATE staff_proposals SET state = 'accepted'
         WHERE organization_id = $1 AND month = $2 AND state = 'proposed'",
        caller.organization_id,
        month.first_date.to_sqlx(),
    )
    .execute(&mut *tx)
    .await?;
    publish_change(
        &mut tx,
        Change::new(caller.organization_id, Topic::Staffing),
    )
    .await?;
    tx.commit().await?;
    Ok(Json(AcceptAllResult {
        accepted_count: result.rows_affected(),
    }))
}
