//! HTTP plumbing that every area shares.

mod extractors;
pub mod middleware;
mod pagination;

pub use extractors::{
    Json, Path, Query, deserialize_nullable, get_bearer_token, parse_json, read_body,
};
pub use pagination::{Page, PageParams};
