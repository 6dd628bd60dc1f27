use phonenumber::Mode;
use serde::Deserialize;
use utoipa::ToSchema;

const MAX_LENGTH: usize = 254;

/// An e-mail address, or a phone number with its country code. It is stored in lower case, or in
/// E.164.
#[derive(Clone, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(max_length = 254, examples("mia@example.test", "+12125550142"))]
pub struct Identifier(String);

impl Identifier {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn is_email(&self) -> bool {
        self.0.contains('@')
    }
}

impl TryFrom<String> for Identifier {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let text = text.trim();
        if text.len() > MAX_LENGTH {
            return Err("must have at most 254 bytes");
        }
        if text.contains('@') {
            let address = text.to_lowercase();
            let is_valid = !address.contains(char::is_control)
                && address
                    .parse::<lettre::Address>()
                    .is_ok_and(|address| address.domain().contains('.'));
            return is_valid
                .then_some(Self(address))
                .ok_or("must be a valid e-mail address");
        }
        phonenumber::parse(None, text)
            .ok()
            .filter(phonenumber::is_valid)
            .map(|number| Self(number.format().mode(Mode::E164).to_string()))
            .ok_or("must be an e-mail address, or a valid phone number with its country code")
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_identifier(text: &str) -> Option<String> {
        Identifier::try_from(text.to_owned())
            .ok()
            .map(|identifier| identifier.0)
    }

    #[test]
    fn email_is_trimmed_and_lowercased() {
        assert_eq!(
            parse_identifier(" Mia@Example.test ").unwrap(),
            "mia@example.test"
        );
    }

    #[test]
    fn phone_number_is_formatted_as_e164() {
        assert_eq!(
            parse_identifier("+1 (212) 555-0142").unwrap(),
            "+12125550142"
        );
    }

    #[test]
    fn phone_number_without_country_code_is_rejected() {
        assert_eq!(parse_identifier("212-555-0142"), None);
    }

    #[test]
    fn email_with_line_break_is_rejected() {
        assert_eq!(
            parse_identifier("mia@example.test\r\nBcc: leo@example.test"),
            None
        );
    }
}
