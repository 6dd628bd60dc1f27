use serde_json::json;

use super::fixture::{Fixture, parse_csv};
use crate::support::{Response, TestApp};

async fn download_export(fixture: &Fixture<'_>, file_name: &str) -> Response {
    let path = fixture.find_period_path("2027-06-12").await;
    fixture.owner.get(&format!("{path}/{file_name}")).await
}

#[tokio::test]
async fn plain_export_has_minutes_decimal_hours_and_pay() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .update_organization(json!({ "overtimeThresholdMinutes": 240 }))
        .await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:10")
        .await;

    let response = download_export(&fixture, "payroll.csv").await;

    let expected = format!(
        "\u{FEFF}period_start,period_end,member_id,member,last_name,first_name,actual_minutes,actual_hours,\
         regular_minutes,regular_hours,overtime_minutes,overtime_hours,pay_minor,pay,currency,\
         open_entries,unapproved_entries,entries_without_rate\r\n\
         2027-06-07,2027-06-20,{},Maya Chen,Chen,Maya,250,4.17,240,4.00,10,0.17,8333,83.33,USD,0,1,0\r\n",
        fixture.maya.id
    );
    assert_eq!(response.text, expected);
}

#[tokio::test]
async fn plain_export_can_be_limited_to_one_member() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture
        .record_member_work(&fixture.owner, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;

    let response = download_export(
        &fixture,
        &format!("payroll.csv?memberId={}", fixture.maya.id),
    )
    .await;

    let names: Vec<_> = parse_csv(&response)
        .iter()
        .map(|row| row["member"].clone())
        .collect();
    assert_eq!(names, ["Maya Chen"]);
}

#[tokio::test]
async fn pay_has_the_minor_unit_digits_of_the_currency() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;

    for (currency, expected) in [("JPY", "8000"), ("KWD", "8.000")] {
        let update = sqlx::query("UPDATE organizations SET currency = $1").bind(currency);
        update.execute(&app.state.pool).await.unwrap();

        assert_eq!(
            parse_csv(&download_export(&fixture, "payroll.csv").await)[0]["pay"],
            expected
        );
    }
}

#[tokio::test]
async fn gusto_export_leaves_a_cell_blank_instead_of_zero() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let theo = fixture.add_crew("Theo Park").await;
    fixture
        .update_organization(json!({ "overtimeThresholdMinutes": 240 }))
        .await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 20:30")
        .await;
    fixture
        .record_member_work(&theo, "2027-06-12 17:00", "2027-06-12 22:15")
        .await;

    let response = download_export(&fixture, "gusto.csv").await;

    let expected = "\u{FEFF}last_name,first_name,regular_hours,overtime_hours\r\n\
                    Chen,Maya,3.50,\r\n\
                    Park,Theo,4.00,1.25\r\n";
    assert_eq!(response.text, expected);
}

#[tokio::test]
async fn exports_use_the_edited_payroll_name_and_keep_it_text() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    let names = json!({ "firstName": "=Mei", "lastName": "Chen, Jr." });
    fixture
        .owner
        .patch(&format!("/members/{}", fixture.maya.id), names)
        .await
        .expect_success();

    for file_name in ["payroll.csv", "gusto.csv"] {
        let row = &parse_csv(&download_export(&fixture, file_name).await)[0];

        assert_eq!(
            [&row["first_name"], &row["last_name"]],
            ["'=Mei", "Chen, Jr."]
        );
    }
}

#[tokio::test]
async fn exports_work_after_the_trial() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    app.set_clock("2027-07-10 09:00");

    for file_name in ["payroll.csv", "gusto.csv"] {
        assert_eq!(
            parse_csv(&download_export(&fixture, file_name).await).len(),
            1
        );
    }
}
