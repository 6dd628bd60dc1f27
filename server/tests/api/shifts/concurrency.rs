use futures_util::future::join_all;
use itertools::Itertools;

use super::*;

#[tokio::test]
async fn fifty_concurrent_check_ins_return_one_entry() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let responses = join_all((0..50).map(|_| wedding.crew.check_in(&wedding.shift_id))).await;

    let entry_ids = responses
        .iter()
        .map(|response| get_id(&response.expect_success()["timeEntry"]));
    assert_eq!(entry_ids.unique().count(), 1);
}

#[tokio::test]
async fn concurrent_check_outs_return_the_first_result() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    app.set_clock("2027-06-12 21:00");

    let requests = (0..20)
        .map(|index| wedding.post_action("check-out", json!({ "note": format!("Note {index}") })));
    let responses = join_all(requests).await;

    assert!(responses.iter().map(Response::expect_success).all_equal());
}

#[tokio::test]
async fn concurrent_check_ins_to_two_shifts_open_one_entry() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let next_shift_id = wedding
        .add_shift("2027-06-12 21:00", "2027-06-12 23:00")
        .await;
    app.set_clock("2027-06-12 20:45");

    let responses =
        join_all([&wedding.shift_id, &next_shift_id].map(|id| wedding.crew.check_in(id))).await;

    let statuses = responses
        .iter()
        .map(|response| response.status)
        .sorted()
        .collect_vec();
    assert_eq!(statuses, [200, 409]);
}

#[tokio::test]
async fn the_no_show_job_never_overwrites_a_concurrent_check_in() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    for day in 13..28 {
        let shift_id = wedding
            .add_shift(
                &format!("2027-06-{day} 17:00"),
                &format!("2027-06-{day} 21:00"),
            )
            .await;
        app.set_clock(&format!("2027-06-{day} 17:30"));
        // A different delay on each day makes the job start at different points of the request.
        let delayed_job = async {
            tokio::time::sleep(std::time::Duration::from_millis(day - 13)).await;
            app.run_jobs().await;
        };

        let (response, ()) = tokio::join!(wedding.crew.check_in(&shift_id), delayed_job);

        response.expect_success();
        let shift = wedding
            .crew
            .get(&format!("/shifts/{shift_id}"))
            .await
            .expect_success();
        assert_eq!(shift["status"], "late");
    }
}

#[tokio::test]
async fn of_a_concurrent_decline_and_check_in_one_succeeds() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let (decline, check_in) = tokio::join!(
        wedding.post_action("decline", json!({ "reason": "Sick" })),
        wedding.crew.check_in(&wedding.shift_id)
    );

    let statuses = [decline.status, check_in.status]
        .into_iter()
        .sorted()
        .collect_vec();
    assert_eq!(statuses, [200, 409]);
}
