use reqwest::{Method, RequestBuilder, header::HeaderMap};
use serde_json::Value;

#[derive(Clone)]
pub struct Client {
    http: reqwest::Client,
    pub base_url: String,
    pub token: Option<String>,
    pub organization_id: Option<String>,
}

impl Client {
    pub fn new(base_url: &str) -> Self {
        // Loading the system's certificates would dominate the duration of a test.
        let http = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            http,
            base_url: base_url.to_owned(),
            token: None,
            organization_id: None,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    pub fn with_organization(&self, organization_id: &str) -> Self {
        Self {
            organization_id: Some(organization_id.to_owned()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let mut request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        if let Some(token) = &self.token {
            request = request.bearer_auth(token);
        }
        if let Some(organization_id) = &self.organization_id {
            request = request.header("X-Organization-Id", organization_id);
        }
        request
    }

    pub async fn get(&self, path: &str) -> Response {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Response {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> Response {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> Response {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> Response {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    /// Returns the items of the first page of a list.
    pub async fn get_items(&self, path: &str) -> Vec<Value> {
        self.get(path).await.expect_success()["items"]
            .as_array()
            .unwrap()
            .clone()
    }
}

pub async fn send_request(request: RequestBuilder) -> Response {
    let response = request.send().await.unwrap();
    Response {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        text: String::from_utf8(response.bytes().await.unwrap().to_vec()).unwrap(),
    }
}

#[derive(Debug)]
#[must_use = "assert on the response"]
pub struct Response {
    pub status: u16,
    pub headers: HeaderMap,
    pub text: String,
}

impl Response {
    /// Asserts a 2xx status, and returns the JSON body, or null for another body.
    #[track_caller]
    pub fn expect_success(&self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "expected success, got {} {}",
            self.status,
            self.text
        );
        self.parse_json()
    }

    /// Asserts the status and the error code, and returns the body.
    #[track_caller]
    pub fn expect_error(&self, status: u16, code: &str) -> Value {
        let body = self.parse_json();
        assert_eq!(
            (self.status, body["code"].as_str()),
            (status, Some(code)),
            "{}",
            self.text
        );
        body
    }

    /// Asserts `validation_failed` for `field`.
    #[track_caller]
    pub fn expect_invalid_field(&self, field: &str) {
        assert_eq!(
            self.expect_error(400, "validation_failed")["details"]["field"],
            field,
            "{}",
            self.text
        );
    }

    pub fn parse_json(&self) -> Value {
        serde_json::from_str(&self.text).unwrap_or(Value::Null)
    }
}

/// Returns the `id` field of a resource.
#[track_caller]
pub fn get_id(resource: &Value) -> String {
    resource["id"].as_str().unwrap().to_owned()
}
