//! Assembles the routes of all areas, and the OpenAPI document that describes them.

use axum::{
    Router,
    http::{Method, Uri},
    middleware::{from_fn, from_fn_with_state},
};
use utoipa::{
    OpenApi,
    openapi::{
        self, ContentBuilder, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_axum::router::OpenApiRouter;

use crate::{
    error::{ApiError, ErrorCode},
    http::middleware::{buffer_body, supervise_request},
    state::AppState,
};

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Crewpin API",
        description = "The header `X-Organization-Id` selects the organization. It is optional for a user with one active membership.",
    ),
    components(schemas(ApiError)),
    security(("bearer" = [])),
)]
struct ApiDocument;

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(crate::assignments::create_router())
        .merge(crate::attention::create_router())
        .merge(crate::auth::create_router())
        .merge(crate::availability::create_router())
        .merge(crate::billing::create_router())
        .merge(crate::bookings::create_router())
        .merge(crate::calendar::create_router())
        .merge(crate::events::create_router())
        .merge(crate::health::create_router())
        .merge(crate::imports::create_router())
        .merge(crate::invites::create_router())
        .merge(crate::locations::create_router())
        .merge(crate::me::create_router())
        .merge(crate::members::create_router())
        .merge(crate::notifications::create_router())
        .merge(crate::organizations::create_router())
        .merge(crate::pay_periods::create_router())
        .merge(crate::payroll::create_router())
        .merge(crate::reference_data::create_router())
        .merge(crate::reports::create_router())
        .merge(crate::shifts::create_router())
        .merge(crate::staffing::create_router())
        .merge(crate::time_entries::create_router())
        .merge(crate::timesheets::create_router())
        // Routes merged after this layer read their own body, with their own size limit.
        .layer(from_fn(buffer_body))
        .merge(crate::imports::create_upload_router())
}

pub fn create_router(state: AppState) -> Router {
    Router::from(collect_routes())
        .fallback(reject_path)
        .method_not_allowed_fallback(reject_method)
        .layer(from_fn_with_state(state.clone(), supervise_request))
        .with_state(state)
}

/// Returns the contents of `openapi.json`.
pub fn render_openapi() -> serde_json::Result<String> {
    let mut document = collect_routes().into_openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    add_error_responses(&mut document);
    Ok(document.to_pretty_json()? + "\n")
}

fn add_error_responses(document: &mut openapi::OpenApi) {
    let content = ContentBuilder::new().schema(Some(Ref::from_schema_name("ApiError")));
    let response = ResponseBuilder::new()
        .description("Error")
        .content("application/json", content.build())
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), response.clone().into());
        }
    }
}

async fn reject_path(uri: Uri) -> ApiError {
    ApiError::not_found("route", uri.path())
}

async fn reject_method(method: Method, uri: Uri) -> ApiError {
    let message = format!("route {} does not accept {method}", uri.path());
    ApiError::new(ErrorCode::MethodNotAllowed, message)
}
