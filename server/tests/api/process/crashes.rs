use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};
use tokio::sync::Semaphore;

use super::{cluster::Cluster, create_short_shift, server_process::ServerProcess, start_setup_app};
use crate::support::*;

const MEMBER_COUNT: usize = 8;
const SHIFTS_PER_MEMBER: i64 = 8;
/// A quarter of the load's requests.
const WRITES_BEFORE_FAULT: u32 = 32;

/// A member, and shifts whose check-in windows are all open.
struct Workload {
    member: TestMember,
    shift_ids: Vec<String>,
}

/// A check-in or a check-out that got a success response.
struct AcknowledgedWrite {
    shift_id: String,
    field: &'static str,
    time: Value,
}

async fn create_workloads(company: &Company<'_>, server: &ServerProcess) -> Vec<Workload> {
    let location_id = company.create_location("Harbor Loft").await;
    let mut workloads = Vec::new();
    for index in 0..MEMBER_COUNT {
        let member = company.add_crew(&format!("Crew {index}")).await;
        let mut shift_ids = Vec::new();
        for shift_index in 0..SHIFTS_PER_MEMBER {
            shift_ids
                .push(create_short_shift(company, &location_id, &member, 10 + shift_index).await);
        }
        workloads.push(Workload {
            member: server.connect_member(&member),
            shift_ids,
        });
    }
    workloads
}

/// Runs the workloads concurrently, and calls `inject_fault` while their requests are in flight.
async fn run_load(workloads: &[Workload], inject_fault: impl FnOnce()) -> Vec<AcknowledgedWrite> {
    let progress = Semaphore::new(0);
    let load = join_all(
        workloads
            .iter()
            .map(|workload| run_workload(workload, &progress)),
    );
    let mut load = std::pin::pin!(load);
    tokio::select! {
        biased;
        _ = progress.acquire_many(WRITES_BEFORE_FAULT) => inject_fault(),
        _ = &mut load => panic!("the load ended before the fault"),
    }
    load.await.into_iter().flatten().collect()
}

/// Checks in and out of each shift, until a request fails. Adds a permit for each success.
async fn run_workload(workload: &Workload, progress: &Semaphore) -> Vec<AcknowledgedWrite> {
    let mut writes = Vec::new();
    for shift_id in &workload.shift_ids {
        for (action, field) in [("check-in", "checkInAt"), ("check-out", "checkOutAt")] {
            let path = format!("/shifts/{shift_id}/{action}");
            let Some(shift) = try_write(&workload.member, &path).await else {
                return writes;
            };
            let time = shift["timeEntry"][field].clone();
            assert!(time.is_string(), "{path} returned no {field}: {shift}");
            writes.push(AcknowledgedWrite {
                shift_id: shift_id.clone(),
                field,
                time,
            });
            progress.add_permits(1);
        }
    }
    writes
}

/// Returns `None` when the server or its database is unavailable.
async fn try_write(client: &Client, path: &str) -> Option<Value> {
    let position = json!({ "lat": NEARBY_LAT, "lng": VENUE_LNG, "accuracy": 10 });
    let response = client
        .build_request(Method::POST, path)
        .json(&position)
        .send()
        .await
        .ok()?;
    match response.status().as_u16() {
        200 => response.json().await.ok(),
        503 => None,
        status => panic!("{path} returned {status}: {:?}", response.text().await),
    }
}

async fn assert_stored(owner: &Client, writes: &[AcknowledgedWrite]) {
    for write in writes {
        let path = format!("/shifts/{}", write.shift_id);
        let shift = owner.get(&path).await.expect_success();
        assert_eq!(
            shift["timeEntry"][write.field], write.time,
            "{} of {path}",
            write.field
        );
    }
}

#[tokio::test]
async fn sigkill_under_load_loses_no_acknowledged_write() {
    let app = start_setup_app(TestDatabase::create().await).await;
    let company = app.create_company().await;
    let smtp = SmtpListener::start().await;
    let mut server = ServerProcess::start(&app.database.url, &smtp).await;
    let workloads = create_workloads(&company, &server).await;

    let writes = run_load(&workloads, || server.send_sigkill()).await;

    let restarted_server = ServerProcess::start(&app.database.url, &smtp).await;
    assert_stored(&restarted_server.connect_member(&company.owner), &writes).await;
}

#[tokio::test]
async fn a_database_crash_under_load_loses_no_acknowledged_write() {
    let cluster = Cluster::start();
    let app = start_setup_app(TestDatabase::create_on(&cluster.get_url()).await).await;
    let company = app.create_company().await;
    let smtp = SmtpListener::start().await;
    let server = ServerProcess::start(&app.database.url, &smtp).await;
    let workloads = create_workloads(&company, &server).await;

    let writes = run_load(&workloads, || cluster.crash_and_restart()).await;

    // A new instance has no pooled connection from before the crash.
    let reader = ServerProcess::start(&app.database.url, &smtp).await;
    assert_stored(&reader.connect_member(&company.owner), &writes).await;
}

#[tokio::test]
async fn the_server_and_an_open_board_recover_from_a_database_restart() {
    let cluster = Cluster::start();
    let app = start_setup_app(TestDatabase::create_on(&cluster.get_url()).await).await;
    let company = app.create_company().await;
    let location_id = company.create_location("Harbor Loft").await;
    let shift_id = create_short_shift(&company, &location_id, &company.owner, 10).await;
    let smtp = SmtpListener::start().await;
    let server = ServerProcess::start(&app.database.url, &smtp).await;
    server.wait_for_log("periodic jobs finished").await;
    let owner = server.connect_member(&company.owner);
    let mut stream = EventStream::open(&owner, &company).await;

    cluster.crash_and_restart();

    assert_eq!(stream.read_event().await, Some(json!({ "topic": null })));
    let path = format!("/shifts/{shift_id}/check-in");
    wait_until("a check-in succeeds", async || {
        try_write(&owner, &path).await.is_some()
    })
    .await;
    assert_eq!(
        stream.read_event().await,
        Some(json!({ "topic": "shifts" }))
    );
}
