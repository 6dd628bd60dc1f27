use crewpin_server::routes::render_openapi;

#[test]
fn openapi_json_matches_the_handlers() {
    let committed =
        std::fs::read_to_string(concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json")).unwrap();

    assert!(
        committed == render_openapi().unwrap(),
        "openapi.json is stale; run `npm run generate:api`"
    );
}
