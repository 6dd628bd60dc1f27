mod file_forms;
mod history;
mod keys;
mod mapping;
mod records;
mod row_errors;
mod uploads;

use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{Client, Company, Response, merge_fields, parse_local, send_request};

const HEADER: &str =
    "externalId,clientName,locationName,startsAt,endsAt,priceMinor,crewNeeded,status";
const ROW: &str =
    "B-1,Alvarez wedding,Harbor Loft,2027-06-12 17:00,2027-06-12 23:00,145000,2,confirmed";

/// Returns a client that authenticates with a new import key.
async fn create_key_client(company: &Company<'_>) -> Client {
    let key = company
        .owner
        .post("/organization/import-key", json!({}))
        .await
        .expect_success();
    company
        .app
        .create_client()
        .with_token(key["importKey"].as_str().unwrap())
}

fn build_record(fields: Value) -> Value {
    let defaults = json!({
        "externalId": "B-1",
        "clientName": "Alvarez wedding",
        "locationName": "Harbor Loft",
        "startsAt": "2027-06-12T17:00:00-04:00",
        "endsAt": "2027-06-12T23:00:00-04:00",
        "priceMinor": 145000,
        "crewNeeded": 2,
        "status": "confirmed",
    });
    merge_fields(defaults, fields)
}

async fn post_record(client: &Client, fields: Value) -> Value {
    client
        .post("/import/bookings", build_record(fields))
        .await
        .expect_success()
}

async fn post_bytes(client: &Client, path: &str, body: impl Into<Vec<u8>>) -> Response {
    send_request(client.build_request(Method::POST, path).body(body.into())).await
}

async fn upload_file(company: &Company<'_>, query: &str, file: impl Into<Vec<u8>>) -> Response {
    post_bytes(&company.owner, &format!("/bookings/import?{query}"), file).await
}

async fn list_bookings(company: &Company<'_>) -> Vec<Value> {
    company.owner.get_items("/bookings?filter=upcoming").await
}

/// Returns the counts of created, updated, unchanged and refused rows.
fn get_counts(result: &Value) -> [u64; 4] {
    let get_count = |name| result[name].as_u64().unwrap();
    let error_count = result["errors"].as_array().unwrap().len() as u64;
    [
        get_count("createdCount"),
        get_count("updatedCount"),
        get_count("unchangedCount"),
        error_count,
    ]
}

#[track_caller]
fn assert_times(resource: &Value, starts_at: &str, ends_at: &str) {
    let expected = json!([parse_local(starts_at), parse_local(ends_at)]);
    assert_eq!(json!([resource["startsAt"], resource["endsAt"]]), expected);
}
