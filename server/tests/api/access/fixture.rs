use std::collections::HashMap;

use reqwest::header::CONTENT_TYPE;
use serde_json::json;

use crate::support::*;

/// Far from any other number in a response, so that a text search finds only these.
const PRICE_MINOR: i64 = 731_977_531;
const RATE_MINOR: i64 = 864_201_357;
const CLIENT_NAME: &str = "Okafor gala";
const LOCATION_NAME: &str = "Harbor Loft";
const MEMBER_NAME: &str = "Imani Novak";

/// An organization with one resource of each kind, all at one location. Its clock stands at the
/// start of the owner's shift.
pub struct Fixture<'a> {
    pub company: Company<'a>,
    pub crew: TestMember,
    pub lead: TestMember,
    /// The values of the `{name}` placeholders.
    pub values: HashMap<String, String>,
}

impl<'a> Fixture<'a> {
    pub async fn create(app: &'a TestApp) -> Self {
        app.set_clock(INITIAL_TIME);
        let company = app.create_company().await;
        let lead_location_id = company.create_location("Garden Terrace").await;
        let mut fixture = Self {
            crew: company.add_crew("Casey Park").await,
            lead: company
                .add_lead("Priya Nair", Some(&[&lead_location_id]))
                .await,
            company,
            values: HashMap::new(),
        };
        fixture.add_schedule().await;
        app.set_clock("2027-06-12 17:00");
        fixture.add_plans().await;
        fixture.add_credentials().await;
        fixture
    }

    /// Returns the values that only an owner, or a lead of the location, may read.
    pub fn list_protected_values(&self) -> Vec<String> {
        let names = [
            "member",
            "member_email",
            "location",
            "booking",
            "worked_shift",
            "entry",
            "proposal",
        ];
        let mut values = names.map(|name| self.values[name].clone()).to_vec();
        values.extend([CLIENT_NAME, LOCATION_NAME, MEMBER_NAME].map(str::to_owned));
        values.extend([PRICE_MINOR, RATE_MINOR].map(|amount| amount.to_string()));
        values
    }

    /// Returns the organization's stored rows, except those that each member may change.
    pub async fn load_protected_rows(&self) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT stored::text FROM (
                SELECT to_jsonb(organizations) || jsonb_build_object('organization_id', id) FROM organizations
                UNION ALL SELECT to_jsonb(members) FROM members WHERE id = $2::uuid
                UNION ALL SELECT to_jsonb(locations) FROM locations
                UNION ALL SELECT to_jsonb(bookings) FROM bookings
                UNION ALL SELECT to_jsonb(shifts) FROM shifts
                UNION ALL SELECT to_jsonb(time_entries) FROM time_entries
                UNION ALL SELECT to_jsonb(pay_periods) FROM pay_periods
                UNION ALL SELECT to_jsonb(staff_proposals) FROM staff_proposals
            ) AS all_rows (stored)
            WHERE stored->>'organization_id' = $1 ORDER BY 1",
        )
        .bind(&self.company.id)
        .bind(&self.values["member"])
        .fetch_all(&self.company.app.state.pool)
        .await
        .unwrap()
    }

    /// Sends `request_line`, such as `GET /bookings/{booking}`. An event stream has no text.
    pub async fn send(&self, client: &Client, request_line: &str, body: &str) -> Response {
        let request_line = self.fill_placeholders(request_line);
        let (method, path) = request_line.split_once(' ').unwrap();
        let request = client.build_request(method.parse().unwrap(), path);
        let response = request
            .body(self.fill_placeholders(body))
            .send()
            .await
            .unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let text = match headers.get(CONTENT_TYPE) {
            Some(content_type) if content_type == "text/event-stream" => String::new(),
            _ => response.text().await.unwrap(),
        };
        Response {
            status,
            headers,
            text,
        }
    }

    fn fill_placeholders(&self, template: &str) -> String {
        self.values
            .iter()
            .fold(template.to_owned(), |text, (name, value)| {
                text.replace(&format!("{{{name}}}"), value)
            })
    }

    fn set_value(&mut self, name: &str, value: impl Into<String>) {
        self.values.insert(name.to_owned(), value.into());
    }

    async fn add_schedule(&mut self) {
        let location_id = self.company.create_location(LOCATION_NAME).await;
        let fields = json!({ "displayName": MEMBER_NAME, "hourlyRateMinor": RATE_MINOR });
        let member = self.company.add_member(fields).await;
        let owner = self.company.owner.clone();
        self.set_value("location", &location_id);
        self.set_value("member", &member.id);
        self.set_value("member_email", &member.email);
        self.set_value("range", "from=2027-06-01&to=2027-06-30");

        for (name, assignee, starts_at, ends_at) in [
            (
                "worked_shift",
                &member,
                "2027-06-08 10:00",
                "2027-06-08 11:00",
            ),
            (
                "no_show_shift",
                &member,
                "2027-06-09 10:00",
                "2027-06-09 11:00",
            ),
            (
                "unrecorded_shift",
                &member,
                "2027-06-10 10:00",
                "2027-06-10 11:00",
            ),
            (
                "future_shift",
                &member,
                "2027-06-13 10:00",
                "2027-06-13 11:00",
            ),
            (
                "owner_shift",
                &owner,
                "2027-06-12 17:00",
                "2027-06-12 23:00",
            ),
            (
                "owner_future_shift",
                &owner,
                "2027-06-14 10:00",
                "2027-06-14 11:00",
            ),
        ] {
            let booking_id = self.create_booking(starts_at, ends_at).await;
            self.set_value(name, self.company.assign(&booking_id, assignee).await);
        }
        let body = json!({
            "locationId": location_id, "memberId": member.id,
            "startsAt": parse_local("2027-06-12 19:00"), "endsAt": parse_local("2027-06-12 20:00"),
        });
        owner.post("/shifts", body).await.expect_success();

        let shift_id = &self.values["worked_shift"];
        let shift = self
            .company
            .work_shift(&member, shift_id, "2027-06-08 10:00", "2027-06-08 11:00")
            .await;
        self.set_value("entry", get_id(&shift["timeEntry"]));

        let rule =
            json!({ "weekday": 6, "startTime": "00:00", "endTime": "00:00", "available": true });
        member
            .put("/availability", json!({ "rules": [rule] }))
            .await
            .expect_success();
    }

    async fn add_plans(&mut self) {
        let owner = self.company.owner.clone();
        self.set_value(
            "booking",
            self.create_booking("2027-07-10 12:00", "2027-07-10 16:00")
                .await,
        );
        let plan = owner
            .post("/staff/proposals", json!({}))
            .await
            .expect_success();
        self.set_value("proposal", get_id(&plan["proposals"][0]));
        self.set_value("period", get_id(&owner.get_items("/payperiods").await[0]));
        self.set_value(
            "unused_location",
            self.company.create_location("Old Mill").await,
        );
        let invite = self.company.invite(&generate_email(), json!({})).await;
        self.set_value("invite", get_id(&invite.expect_success()));
    }

    async fn add_credentials(&mut self) {
        let (app, owner) = (self.company.app, self.company.owner.clone());
        for purpose in ["sign_in", "added"] {
            let email = generate_email();
            self.set_value(&format!("{purpose}_code"), app.request_code(&email).await);
            self.set_value(&format!("{purpose}_email"), email);
        }

        let email = generate_email();
        let body = json!({ "identifier": email, "code": app.request_code(&email).await });
        let me = owner.post("/me/identifiers", body).await.expect_success();
        self.set_value("owner_identifier", get_id(&me["identifiers"][1]));

        let invite = app
            .create_company()
            .await
            .invite(&owner.email, json!({}))
            .await;
        self.set_value("owner_invite", get_id(&invite.expect_success()));

        let feed = self
            .crew
            .post("/calendar-feed", json!({}))
            .await
            .expect_success();
        self.set_value(
            "calendar_token",
            feed["path"].as_str().unwrap().split('/').nth(2).unwrap(),
        );
    }

    async fn create_booking(&self, starts_at: &str, ends_at: &str) -> String {
        let fields = json!({ "clientName": CLIENT_NAME, "priceMinor": PRICE_MINOR });
        self.company
            .create_booking(&self.values["location"], starts_at, ends_at, fields)
            .await
    }
}
