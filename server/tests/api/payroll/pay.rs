use serde_json::json;

use super::fixture::Fixture;
use crate::support::{TestApp, get_id};

const JUNE_12: &str = "2027-06-12";

#[tokio::test]
async fn ten_minutes_at_6000_pay_1000() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let theo = fixture.add_member(json!({ "hourlyRateMinor": 6000 })).await;
    fixture
        .record_member_work(&theo, "2027-06-12 17:00", "2027-06-12 17:10")
        .await;

    let member = &fixture.get_payroll(JUNE_12).await["members"][0];

    assert_eq!(member["memberId"], theo.id);
    assert_eq!(member["actualMinutes"], 10);
    assert_eq!(member["payMinor"], 1000);
}

#[tokio::test]
async fn pay_rounds_half_up_for_each_entry() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let theo = fixture.add_member(json!({ "hourlyRateMinor": 3225 })).await;
    fixture
        .record_member_work(&theo, "2027-06-12 17:00", "2027-06-12 17:30")
        .await;
    fixture
        .record_member_work(&theo, "2027-06-12 19:00", "2027-06-12 19:30")
        .await;

    assert_eq!(
        fixture.get_payroll(JUNE_12).await["members"][0]["payMinor"],
        3226
    );
}

#[tokio::test]
async fn entry_added_after_a_raise_pays_the_rate_at_its_check_in() {
    let app = TestApp::start().await;
    let fixture = Fixture::create_now(&app).await;
    app.set_clock("2027-06-14 09:00");
    fixture
        .set_rate(&fixture.maya, 2500, "2027-06-14 09:00")
        .await;
    app.set_clock("2027-06-15 09:00");

    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;

    assert_eq!(
        fixture.get_payroll(JUNE_12).await["totals"]["payMinor"],
        8000
    );
}

#[tokio::test]
async fn entry_past_midnight_belongs_whole_to_the_period_of_its_check_in() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .update_organization(json!({ "payPeriod": "monthly" }))
        .await;

    fixture
        .record_work("2027-06-30 22:00", "2027-07-01 02:00")
        .await;

    assert_eq!(
        fixture.get_payroll("2027-06-30").await["totals"]["actualMinutes"],
        240
    );
    assert_eq!(
        fixture.get_payroll("2027-07-01").await["totals"]["actualMinutes"],
        0
    );
}

#[tokio::test]
async fn minutes_are_elapsed_time_across_clock_changes() {
    let app = TestApp::start().await;
    app.set_clock("2027-11-08 09:00");
    let fixture = Fixture::create_now(&app).await;

    fixture
        .record_work("2027-11-06 22:00", "2027-11-07 03:00")
        .await;
    fixture
        .record_work("2027-03-13 22:00", "2027-03-14 04:00")
        .await;

    assert_eq!(
        fixture.get_payroll("2027-11-06").await["totals"]["actualMinutes"],
        360
    );
    assert_eq!(
        fixture.get_payroll("2027-03-13").await["totals"]["actualMinutes"],
        300
    );
}

#[tokio::test]
async fn open_entry_is_counted_and_adds_no_pay() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture
        .schedule_shift("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture
        .post_entry(&shift_id, "2027-06-12 17:00", None)
        .await
        .expect_success();

    let member = &fixture.get_payroll(JUNE_12).await["members"][0];

    assert_eq!(member["openEntryCount"], 1);
    assert_eq!(member["unapprovedEntryCount"], 0);
    assert_eq!(member["payMinor"], 0);
}

#[tokio::test]
async fn unapproved_entry_is_paid_and_reported() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let entry = fixture
        .record_work("2027-06-11 17:00", "2027-06-11 21:00")
        .await;
    fixture.approve_entry(&entry).await.expect_success();
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 18:00")
        .await;

    let totals = &fixture.get_payroll(JUNE_12).await["totals"];

    assert_eq!(totals["payMinor"], 10000);
    assert_eq!(totals["unapprovedEntryCount"], 1);
    assert_eq!(totals["unapprovedPayMinor"], 2000);
}

#[tokio::test]
async fn entry_without_a_rate_is_reported_until_the_member_gets_one() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_member_work(&fixture.owner, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    assert_eq!(
        fixture.get_payroll(JUNE_12).await["totals"]["unratedEntryCount"],
        1
    );

    let path = format!("/members/{}", fixture.owner.id);
    fixture
        .owner
        .patch(&path, json!({ "hourlyRateMinor": 3000 }))
        .await
        .expect_success();

    let totals = &fixture.get_payroll(JUNE_12).await["totals"];
    assert_eq!(totals["unratedEntryCount"], 0);
    assert_eq!(totals["payMinor"], 12000);
}

#[tokio::test]
async fn deactivated_member_stays_in_payroll() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;

    let path = format!("/members/{}", fixture.maya.id);
    fixture
        .owner
        .patch(&path, json!({ "active": false }))
        .await
        .expect_success();

    let member = &fixture.get_payroll(JUNE_12).await["members"][0];
    assert_eq!(member["active"], false);
    assert_eq!(member["payMinor"], 8000);
}

#[tokio::test]
async fn member_with_a_deleted_account_keeps_name_hours_and_pay() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;

    fixture.maya.delete("/me").await.expect_success();

    let member = &fixture.get_payroll(JUNE_12).await["members"][0];
    assert_eq!(member["displayName"], "Maya Chen");
    assert_eq!(member["actualMinutes"], 240);
    assert_eq!(member["payMinor"], 8000);
}

#[tokio::test]
async fn entry_of_a_cancelled_booking_is_paid() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let (starts_at, ends_at) = ("2027-06-12 17:00", "2027-06-12 21:00");
    let booking_id = fixture
        .create_booking(&fixture.location_id, starts_at, ends_at, json!({}))
        .await;
    let shift_id = fixture.assign(&booking_id, &fixture.maya).await;
    fixture
        .post_entry(&shift_id, starts_at, Some(ends_at))
        .await
        .expect_success();

    let path = format!("/bookings/{booking_id}");
    fixture
        .owner
        .patch(&path, json!({ "status": "cancelled" }))
        .await
        .expect_success();

    assert_eq!(
        fixture.get_payroll(JUNE_12).await["totals"]["payMinor"],
        8000
    );
}

#[tokio::test]
async fn member_entries_are_those_of_the_member_and_period_oldest_first() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_work("2027-06-19 17:00", "2027-06-19 18:00")
        .await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture
        .record_work("2027-06-26 17:00", "2027-06-26 21:00")
        .await;
    fixture
        .record_member_work(&fixture.owner, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    let path = format!(
        "{}/members/{}/entries",
        fixture.find_period_path(JUNE_12).await,
        fixture.maya.id
    );

    let entries = fixture.get_all_pages(&format!("{path}?limit=1")).await;

    let amounts: Vec<_> = entries
        .iter()
        .map(|entry| entry["payMinor"].clone())
        .collect();
    assert_eq!(amounts, [8000, 2000]);
}

#[tokio::test]
async fn lead_cannot_read_payroll() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let lead = fixture.add_lead("Priya Nair", None).await;
    let period_id = get_id(&fixture.list_periods().await[0]);

    lead.get(&format!("/payperiods/{period_id}/payroll"))
        .await
        .expect_error(403, "forbidden");
}
