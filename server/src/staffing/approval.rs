use std::collections::HashMap;

use itertools::Itertools;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{draft::Draft, model::ProposalConflict, month::MonthRequest, run_blocking};
use crate::{
    access::OwnerAccess,
    assignments::{Assignment, create_shifts},
    enums::ProposalState,
    error::ApiResult,
    events::{Change, Topic, publish_change},
    http::Json,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalResult {
    created_count: usize,
    skipped_proposals: Vec<SkippedProposal>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SkippedProposal {
    id: Uuid,
    booking_id: Uuid,
    member_id: Uuid,
    client_name: String,
    display_name: String,
    conflict: ProposalConflict,
}

/// Creates a shift for each accepted proposal of a month that still meets every constraint. The
/// other accepted proposals are deleted and listed.
#[utoipa::path(post, path = "/staff/proposals/approve", request_body = MonthRequest, responses((status = OK, body = ApprovalResult)))]
pub async fn approve_proposals(
    OwnerAccess(caller, db): OwnerAccess,
    Json(request): Json<MonthRequest>,
) -> ApiResult<Json<ApprovalResult>> {
    let month = request.resolve(&caller)?;
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let draft = Draft::load(&mut tx, &caller, month).await?;
    let (draft, conflicts) = run_blocking(move || {
        let problem = draft.build_problem()?;
        let (_, conflicts) = draft.schedule_proposals(&problem, &[ProposalState::Accepted]);
        Ok((draft, conflicts))
    })
    .await?;

    let (proposal_ids, assignments): (Vec<_>, Vec<_>) = (draft
        .iterate_proposals(ProposalState::Accepted))
    .filter(|proposal| !conflicts.contains_key(&proposal.id))
    .map(|proposal| {
        (
            proposal.id,
            Assignment {
                booking_id: proposal.booking_id,
                member_id: proposal.member_id,
            },
        )
    })
    .unzip();
    create_shifts(&mut tx, caller.organization_id, &assignments, caller.now).await?;
    sqlx::query!(
        "UPDATE staff_proposals SET state = 'applied' WHERE id = ANY($1)",
        &proposal_ids
    )
    .execute(&mut *tx)
    .await?;
    let skipped_proposals = delete_skipped_proposals(&mut tx, &conflicts).await?;
    publish_change(
        &mut tx,
        Change::new(caller.organization_id, Topic::Staffing),
    )
    .await?;
    tx.commit().await?;
    Ok(Json(ApprovalResult {
        created_count: assignments.len(),
        skipped_proposals,
    }))
}

async fn delete_skipped_proposals(
    db: &mut PgConnection,
    conflicts: &HashMap<Uuid, ProposalConflict>,
) -> sqlx::Result<Vec<SkippedProposal>> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM staff_proposals WHERE id = ANY($1) RETURNING id, booking_id, member_id)
         SELECT deleted.id, booking_id, member_id, client_name, display_name
         FROM deleted
         JOIN bookings ON bookings.id = booking_id
         JOIN members ON members.id = member_id
         ORDER BY bookings.starts_at, deleted.id",
        &conflicts.keys().copied().collect_vec(),
    )
    .map(|row| SkippedProposal {
        id: row.id,
        booking_id: row.booking_id,
        member_id: row.member_id,
        client_name: row.client_name,
        display_name: row.display_name,
        conflict: conflicts[&row.id],
    })
    .fetch_all(db)
    .await
}
