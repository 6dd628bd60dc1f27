use futures_util::future::join_all;
use jiff::{
    SignedDuration, ToSpan,
    civil::{Date, date},
};
use rand::{Rng, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::{TestApp, get_id};

fn get_dates(period: &Value) -> (Date, Date) {
    let parse_date = |name: &str| period[name].as_str().unwrap().parse().unwrap();
    (parse_date("startDate"), parse_date("endDate"))
}

async fn format_periods(fixture: &Fixture<'_>) -> Vec<String> {
    let periods = fixture.list_periods().await;
    let dates = periods.iter().map(get_dates);
    dates
        .map(|(from, to)| format!("{} to {}", from.strftime("%m-%d"), to.strftime("%m-%d")))
        .collect()
}

#[track_caller]
fn assert_contiguous(periods: &[Value]) {
    for pair in periods.windows(2) {
        assert_eq!(
            get_dates(&pair[1]).1 + 1.day(),
            get_dates(&pair[0]).0,
            "{periods:#?}"
        );
    }
}

#[tokio::test]
async fn default_schedule_is_biweekly_from_the_monday_of_creation() {
    let app = TestApp::start().await;
    app.set_clock("2027-06-13 23:30");
    let fixture = Fixture::create_now(&app).await;

    assert_eq!(format_periods(&fixture).await, ["06-07 to 06-20"]);
}

#[tokio::test]
async fn list_is_newest_first_and_ends_with_the_current_period() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    assert_eq!(
        format_periods(&fixture).await,
        ["06-21 to 07-04", "06-07 to 06-20"]
    );
}

#[tokio::test]
async fn list_reaches_back_to_an_entry_before_the_creation() {
    let app = TestApp::start().await;
    let fixture = Fixture::create_now(&app).await;
    fixture.list_periods().await;

    fixture
        .record_work("2027-05-22 17:00", "2027-05-22 21:00")
        .await;

    assert_eq!(
        format_periods(&fixture).await,
        ["06-07 to 06-20", "05-24 to 06-06", "05-10 to 05-23"]
    );
}

#[tokio::test]
async fn period_keeps_its_id_when_later_periods_are_added() {
    let app = TestApp::start().await;
    let fixture = Fixture::create_now(&app).await;
    let first_period = fixture.list_periods().await.remove(0);

    app.set_clock("2027-07-20 09:00");

    assert_eq!(fixture.list_periods().await.last(), Some(&first_period));
}

#[tokio::test]
async fn concurrent_first_reads_return_the_same_periods() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    let lists = join_all((0..6).map(|_| fixture.list_periods())).await;

    assert!(
        lists
            .iter()
            .all(|list| list.len() == 2 && *list == lists[0]),
        "{lists:#?}"
    );
}

#[tokio::test]
async fn crew_can_list_periods() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    assert_eq!(
        fixture.maya.get_items("/payperiods").await,
        fixture.list_periods().await
    );
}

#[tokio::test]
async fn cursor_continues_with_older_periods() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let first_page = fixture
        .owner
        .get("/payperiods?limit=1")
        .await
        .expect_success();

    let path = format!(
        "/payperiods?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );

    assert_eq!(
        fixture.owner.get_items(&path).await,
        fixture.list_periods().await[1..]
    );
}

#[tokio::test]
async fn semimonthly_periods_split_after_the_15th() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    fixture
        .update_organization(json!({ "payPeriod": "semimonthly" }))
        .await;

    assert_eq!(
        format_periods(&fixture).await,
        ["07-01 to 07-15", "06-16 to 06-30", "06-01 to 06-15"]
    );
}

#[tokio::test]
async fn schedule_change_starts_after_the_last_locked_period() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.lock_period("2027-06-07").await.expect_success();

    fixture
        .update_organization(json!({ "payPeriod": "monthly" }))
        .await;

    assert_eq!(
        format_periods(&fixture).await,
        ["07-01 to 07-31", "06-21 to 06-30", "06-07 to 06-20"]
    );
}

#[tokio::test]
async fn schedule_change_keeps_an_unlocked_period_before_a_locked_one() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.lock_period("2027-06-21").await.expect_success();

    fixture
        .update_organization(json!({ "payPeriod": "weekly" }))
        .await;

    assert_eq!(
        format_periods(&fixture).await,
        ["06-21 to 07-04", "06-07 to 06-20"]
    );
}

#[tokio::test]
async fn anchor_change_moves_the_unlocked_periods() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    fixture
        .update_organization(json!({ "payPeriodAnchor": "2027-07-15" }))
        .await;

    assert_eq!(
        format_periods(&fixture).await,
        ["07-01 to 07-14", "06-17 to 06-30", "06-03 to 06-16"]
    );
}

#[tokio::test]
async fn periods_with_unchanged_dates_keep_their_ids_through_a_schedule_change() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let expected = fixture.list_periods().await;

    fixture
        .update_organization(json!({ "payPeriodAnchor": "2027-06-21" }))
        .await;

    assert_eq!(fixture.list_periods().await, expected);
}

#[tokio::test]
async fn schedule_change_that_races_a_lock_keeps_the_period_only_if_it_was_locked() {
    let app = TestApp::start().await;
    for _ in 0..8 {
        app.set_clock("2027-06-07 09:00");
        let fixture = Fixture::create(&app).await;
        let lock_path = format!("{}/lock", fixture.find_period_path("2027-06-07").await);

        let (lock, ()) = tokio::join!(
            fixture.owner.post(&lock_path, json!({})),
            fixture.update_organization(json!({ "payPeriod": "monthly" })),
        );

        let expected = if lock.status == 200 {
            vec!["07-01 to 07-31", "06-21 to 06-30", "06-07 to 06-20"]
        } else {
            lock.expect_error(404, "not_found");
            vec!["07-01 to 07-31", "06-01 to 06-30"]
        };
        assert_eq!(format_periods(&fixture).await, expected);
    }
}

#[tokio::test]
async fn periods_cover_the_calendar_across_random_schedule_changes_and_locks() {
    let app = TestApp::start().await;
    for seed in 0..5 {
        let mut rng = StdRng::seed_from_u64(seed);
        app.set_clock("2027-06-07 09:00");
        let fixture = Fixture::create_now(&app).await;
        let mut periods = fixture.list_periods().await;

        for day_index in 1..30 {
            app.advance_clock(SignedDuration::from_hours(24));
            let target_id = get_id(periods.choose(&mut rng).unwrap());
            let (path, body) = match rng.random_range(0..4) {
                0 => (format!("/payperiods/{target_id}/lock"), json!({})),
                _ => (
                    format!("/payperiods/{target_id}/unlock"),
                    json!({ "note": "Correction" }),
                ),
            };
            fixture.owner.post(&path, body).await.expect_success();
            let mut locked_periods = fixture.list_periods().await;
            locked_periods.retain(|period| period["locked"] == true);

            let frequency = ["weekly", "biweekly", "semimonthly", "monthly"].choose(&mut rng);
            let anchor = date(2027, 6, 7) + rng.random_range(-400..400_i32).days();
            fixture
                .update_organization(json!({ "payPeriod": frequency, "payPeriodAnchor": anchor }))
                .await;

            periods = fixture.list_periods().await;
            let (newest_from, newest_to) = get_dates(&periods[0]);
            assert_contiguous(&periods);
            assert!(
                (newest_from..=newest_to).contains(&(date(2027, 6, 7) + day_index.days())),
                "seed {seed}"
            );
            assert!(
                get_dates(periods.last().unwrap()).0 <= date(2027, 6, 7),
                "seed {seed}"
            );
            assert!(
                locked_periods.iter().all(|period| periods.contains(period)),
                "seed {seed}"
            );
        }
    }
}
