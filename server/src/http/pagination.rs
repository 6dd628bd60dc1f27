//! Keyset pagination. A cursor is the sort key of the last item of the previous page.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::{IntoParams, ToSchema};

use crate::{
    error::{ApiError, ApiResult},
    values::PageSize,
};

const DEFAULT_PAGE_SIZE: i64 = 100;

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageParams {
    /// `nextCursor` of the previous page.
    cursor: Option<String>,
    /// 100 by default.
    #[param(value_type = Option<i64>, minimum = 1, maximum = 500)]
    limit: Option<PageSize>,
}

impl PageParams {
    /// Use the types of [`crate::values`] in `K` where PostgreSQL rejects some values of the
    /// plain type, because a client can alter a cursor.
    pub fn decode_cursor<K: DeserializeOwned>(&self) -> ApiResult<Option<K>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let json = BASE64_URL_SAFE_NO_PAD.decode(cursor).ok();
        match json.and_then(|json| serde_json::from_slice(&json).ok()) {
            Some(key) => Ok(Some(key)),
            None => Err(ApiError::validation(
                "cursor",
                "is not a nextCursor of this route",
            )),
        }
    }

    /// The SQL `LIMIT`: one row more than the page size, which proves that a next page exists.
    pub fn get_fetch_limit(&self) -> i64 {
        self.get_page_size() + 1
    }

    fn get_page_size(&self) -> i64 {
        self.limit.map_or(DEFAULT_PAGE_SIZE, |limit| *limit)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// `rows` is the result of a query with `params.get_fetch_limit()`.
    pub fn new<K: Serialize>(
        mut rows: Vec<T>,
        params: &PageParams,
        get_key: impl Fn(&T) -> K,
    ) -> Self {
        let page_size = params.get_page_size() as usize;
        let has_next_page = rows.len() > page_size;
        rows.truncate(page_size);
        let next_cursor = rows
            .last()
            .filter(|_| has_next_page)
            .and_then(|row| serde_json::to_vec(&get_key(row)).ok())
            .map(|json| BASE64_URL_SAFE_NO_PAD.encode(json));
        Self {
            items: rows,
            next_cursor,
        }
    }

    /// A list that has a fixed upper bound and so needs no cursor.
    pub fn from_all(items: Vec<T>) -> Self {
        Self {
            items,
            next_cursor: None,
        }
    }

    pub fn map<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert).collect(),
            next_cursor: self.next_cursor,
        }
    }
}
