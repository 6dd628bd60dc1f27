use std::time::Duration;

use reqwest::Method;
use serde_json::{Value, json};

use super::{Client, Company};

/// Bounds a test that fails. No passing test waits for it.
const READ_TIMEOUT: Duration = Duration::from_secs(30);

pub struct EventStream {
    response: reqwest::Response,
    buffer: String,
}

impl EventStream {
    /// Opens the stream, and reads past the events of the test's setup.
    pub async fn open(client: &Client, company: &Company<'_>) -> Self {
        let response = client
            .build_request(Method::GET, "/events")
            .send()
            .await
            .unwrap();
        let mut stream = Self {
            response,
            buffer: String::new(),
        };
        assert_eq!(stream.read_frame().await.as_deref(), Some(": open"));
        stream.collect_topics(company).await;
        stream
    }

    /// Returns `None` when the server has ended the stream.
    pub async fn read_frame(&mut self) -> Option<String> {
        loop {
            if let Some((frame, rest)) = self.buffer.clone().split_once("\n\n") {
                self.buffer = rest.to_owned();
                return Some(frame.to_owned());
            }
            let chunk = tokio::time::timeout(READ_TIMEOUT, self.response.chunk())
                .await
                .unwrap()
                .unwrap()?;
            self.buffer.push_str(str::from_utf8(&chunk).unwrap());
        }
    }

    pub async fn read_event(&mut self) -> Option<Value> {
        let frame = self.read_frame().await?;
        Some(serde_json::from_str(frame.strip_prefix("data: ").unwrap()).unwrap())
    }

    /// Returns the topics that were published so far. Events keep their order, so a change that every
    /// member receives marks the end of them.
    pub async fn collect_topics(&mut self, company: &Company<'_>) -> Vec<String> {
        company
            .owner
            .patch("/organization", json!({ "setupMinutes": 0 }))
            .await
            .expect_success();
        let mut topics = Vec::new();
        loop {
            match self.read_event().await.unwrap()["topic"].as_str() {
                Some("organization") => return topics,
                topic => topics.extend(topic.map(str::to_owned)),
            }
        }
    }
}
