use serde_json::{Value, json};

use crate::support::{Company, TestApp, TestMember};

/// A Saturday booking from 17:00 to 21:00 that needs three crew and has one.
async fn create_understaffed_booking(app: &TestApp) -> (Company<'_>, TestMember, String) {
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let location_id = company.create_location("Harbor Loft").await;
    let booking_id = company
        .create_booking(
            &location_id,
            "2027-06-12 17:00",
            "2027-06-12 21:00",
            json!({ "crewNeeded": 3 }),
        )
        .await;
    let shift_id = company.assign(&booking_id, &crew).await;
    (company, crew, shift_id)
}

async fn get_count(member: &TestMember, group: &str) -> Value {
    member.get("/attention").await.expect_success()[group]["count"].clone()
}

async fn import_booking(company: &Company<'_>, price_minor: i64) {
    let key = company
        .owner
        .post("/organization/import-key", json!({}))
        .await
        .expect_success();
    let create_record = |id, price_minor| {
        json!({
            "externalId": id, "clientName": "Bell gala", "locationName": "Ridge Barn", "priceMinor": price_minor,
            "startsAt": "2027-06-19T21:00:00Z", "endsAt": "2027-06-20T01:00:00Z", "crewNeeded": 1, "status": "confirmed",
        })
    };
    let client = company
        .app
        .create_client()
        .with_token(key["importKey"].as_str().unwrap());
    let records = json!([
        create_record("first", 100),
        create_record("second", price_minor)
    ]);
    client
        .post("/import/bookings", records)
        .await
        .expect_success();
}

#[tokio::test]
async fn unfilled_seats_are_counted() {
    let app = TestApp::start().await;
    let (company, ..) = create_understaffed_booking(&app).await;

    assert_eq!(get_count(&company.owner, "unfilledSeats").await, 2);
}

#[tokio::test]
async fn no_show_leaves_an_unfilled_seat() {
    let app = TestApp::start().await;
    let (company, ..) = create_understaffed_booking(&app).await;

    app.set_clock("2027-06-12 17:30");

    assert_eq!(get_count(&company.owner, "unfilledSeats").await, 3);
}

#[tokio::test]
async fn lead_sees_nothing_outside_the_scope() {
    let app = TestApp::start().await;
    let (company, ..) = create_understaffed_booking(&app).await;

    let lead = company.add_lead("Priya Nair", Some(&[])).await;

    assert_eq!(get_count(&lead, "unfilledSeats").await, 0);
}

#[tokio::test]
async fn unconfirmed_shift_appears_48_hours_before_its_start() {
    let app = TestApp::start().await;
    let (company, ..) = create_understaffed_booking(&app).await;

    app.set_clock("2027-06-10 16:59");
    assert_eq!(get_count(&company.owner, "unconfirmedShifts").await, 0);
    app.set_clock("2027-06-10 17:00");
    assert_eq!(get_count(&company.owner, "unconfirmedShifts").await, 1);
}

#[tokio::test]
async fn missing_checkout_appears_four_hours_after_the_end() {
    let app = TestApp::start().await;
    let (company, crew, shift_id) = create_understaffed_booking(&app).await;
    app.set_clock("2027-06-12 17:00");
    crew.check_in(&shift_id).await.expect_success();

    app.set_clock("2027-06-13 01:00");

    assert_eq!(get_count(&company.owner, "missingCheckouts").await, 1);
}

#[tokio::test]
async fn unapproved_entries_report_their_dates() {
    let app = TestApp::start().await;
    let (company, crew, shift_id) = create_understaffed_booking(&app).await;

    company
        .work_shift(&crew, &shift_id, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;

    let attention = company.owner.get("/attention").await.expect_success();
    assert_eq!(
        attention["unapprovedEntries"],
        json!({ "count": 1, "from": "2027-06-12", "to": "2027-06-12" })
    );
}

#[tokio::test]
async fn lead_is_not_asked_to_approve_another_leads_entry() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let (lead, other_lead) = (
        company.add_lead("Priya Nair", None).await,
        company.add_lead("Marcus Webb", None).await,
    );
    let location_id = company.create_location("Harbor Loft").await;
    let shift_id = company
        .create_shift(
            &location_id,
            &other_lead,
            "2027-06-12 17:00",
            "2027-06-12 21:00",
        )
        .await;

    company
        .work_shift(
            &other_lead,
            &shift_id,
            "2027-06-12 17:00",
            "2027-06-12 21:00",
        )
        .await;

    assert_eq!(get_count(&lead, "unapprovedEntries").await, 0);
}

#[tokio::test]
async fn imported_draft_location_is_listed_once() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    import_booking(&company, 100).await;

    assert_eq!(get_count(&company.owner, "unpinnedLocations").await, 1);
}

#[tokio::test]
async fn rejected_import_row_is_counted() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    import_booking(&company, -1).await;

    assert_eq!(
        company.owner.get("/attention").await.expect_success()["importErrorCount"],
        1
    );
}

#[tokio::test]
async fn repeated_import_error_is_counted_once() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    for _ in 0..2 {
        import_booking(&company, -1).await;
    }

    let attention = company.owner.get("/attention").await.expect_success();
    assert_eq!(attention["importErrorCount"], 1);
}
