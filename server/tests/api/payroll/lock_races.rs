//! Each test races writes against a lock. The audit record holds the total inside the lock's own
//! transaction, so a write that got past the lock makes the final total differ from it.

use std::time::Duration;

use futures_util::future::join_all;
use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::{Response, TestApp};

const ROUND_COUNT: u64 = 12;
const JUNE_12: &str = "2027-06-12";

/// The delay grows with `round`, so that the lock arrives before, among and after the writes.
async fn lock_after_delay(fixture: &Fixture<'_>, period_path: &str, round: u64) -> Response {
    tokio::time::sleep(Duration::from_millis(2 * round)).await;
    fixture
        .owner
        .post(&format!("{period_path}/lock"), json!({}))
        .await
}

async fn assert_total_is_unchanged_since_the_lock(fixture: &Fixture<'_>, period_path: &str) {
    let history = fixture
        .owner
        .get_items(&format!("{period_path}/history"))
        .await;
    let totals = &fixture.get_payroll(JUNE_12).await["totals"];
    assert_eq!(history[0]["action"], "period_locked");
    assert_eq!(totals["payMinor"], history[0]["payMinor"]);
    assert_eq!(totals["openEntryCount"], 0);
}

#[tokio::test(flavor = "multi_thread")]
async fn edits_and_repricing_never_change_a_locked_total() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let theo = fixture.add_crew("Theo Park").await;
    fixture
        .record_member_work(&theo, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    let mut entries: Vec<(String, Value)> = Vec::new();
    for date in ["2027-06-10", "2027-06-11", "2027-06-12"] {
        let entry = fixture
            .record_work(&format!("{date} 17:00"), &format!("{date} 21:00"))
            .await;
        entries.push((date.to_owned(), entry));
    }
    let period_path = fixture.find_period_path(JUNE_12).await;

    for round in 0..ROUND_COUNT {
        let edits = entries.iter_mut().map(async |(date, entry)| {
            let check_out_at = format!("{date} 22:{round:02}");
            let response = fixture
                .edit_entry(entry, &format!("{date} 17:00"), &check_out_at)
                .await;
            if response.status == 200 {
                *entry = response.parse_json();
            } else {
                response.expect_error(409, "pay_period_locked");
            }
        });
        let (_, (), lock) = tokio::join!(
            join_all(edits),
            fixture.set_rate(&theo, 2100 + 100 * round as i64, "2027-06-07 00:00"),
            lock_after_delay(&fixture, &period_path, round),
        );

        lock.expect_success();
        assert_total_is_unchanged_since_the_lock(&fixture, &period_path).await;
        fixture
            .unlock_period(JUNE_12, "Next round")
            .await
            .expect_success();
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn check_in_either_refuses_the_lock_or_goes_to_the_next_period() {
    let app = TestApp::start().await;
    let fixture = Fixture::create_now(&app).await;
    let period_path = fixture.find_period_path(JUNE_12).await;

    for round in 0..ROUND_COUNT {
        let (starts_at, ends_at) = (
            format!("{JUNE_12} {round:02}:00"),
            format!("{JUNE_12} {round:02}:30"),
        );
        let shift_id = fixture.schedule_shift(&starts_at, &ends_at).await;
        app.set_clock(&starts_at);

        let (check_in, lock) = tokio::join!(
            fixture.maya.check_in(&shift_id),
            lock_after_delay(&fixture, &period_path, round / 3),
        );
        check_in.expect_success();
        app.set_clock(&ends_at);
        fixture.maya.check_out(&shift_id).await.expect_success();

        if lock.status == 200 {
            assert_total_is_unchanged_since_the_lock(&fixture, &period_path).await;
            fixture
                .unlock_period(JUNE_12, "Next round")
                .await
                .expect_success();
        } else {
            lock.expect_error(409, "pay_period_has_open_entries");
        }
    }

    let report = fixture
        .owner
        .get("/reports?from=2027-06-07&to=2027-07-04")
        .await
        .expect_success();
    assert_eq!(report["laborMinor"], ROUND_COUNT * 1000);
}
