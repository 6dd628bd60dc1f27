use aws_lc_rs::hmac;
use jiff::Timestamp;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    messaging::Identifier,
};

#[derive(Serialize, Deserialize)]
struct Claims {
    sid: Uuid,
    exp: i64,
}

/// The keys for session tokens and sign-in codes, derived from one secret.
pub struct Keys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    code_key: hmac::Key,
}

impl Keys {
    pub fn new(secret: &str) -> jsonwebtoken::errors::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // jsonwebtoken would read the system clock, so `decode_token` checks the expiry.
        validation.validate_exp = false;
        let root_key = hmac::Key::new(hmac::HMAC_SHA256, secret.as_bytes());
        let code_secret = hmac::sign(&root_key, b"sign-in codes");
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
            code_key: hmac::Key::new(hmac::HMAC_SHA256, code_secret.as_ref()),
        })
    }

    pub fn encode_token(&self, session_id: Uuid, expires_at: Timestamp) -> ApiResult<String> {
        let claims = Claims {
            sid: session_id,
            exp: expires_at.as_second(),
        };
        jsonwebtoken::encode(&Header::default(), &claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    /// Returns the id of the session that `token` names.
    pub fn decode_token(&self, token: &str, now: Timestamp) -> ApiResult<Uuid> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .ok()
            .filter(|token| token.claims.exp > now.as_second())
            .map(|token| token.claims.sid)
            .ok_or_else(|| {
                ApiError::new(
                    ErrorCode::Unauthenticated,
                    "the token is invalid or expired",
                )
            })
    }

    pub fn compute_code_hmac(&self, identifier: &Identifier, code: &str) -> hmac::Tag {
        hmac::sign(
            &self.code_key,
            format!("{}\n{code}", identifier.as_str()).as_bytes(),
        )
    }
}
