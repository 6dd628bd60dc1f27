//! Amounts in major units, such as `$1,450.00` and `1.450,00 €`, converted without floats.

use iso_currency::Currency;
use itertools::Itertools;

use crate::{
    imports::problems::RowProblem, reference_data::get_currency_digits, values::PriceMinor,
};

const SEPARATORS: [char; 2] = ['.', ','];
const NEGATIVE_MARKS: [char; 4] = ['-', '−', '–', '('];

pub struct PriceFormat {
    currency_code: String,
    /// In upper case, without full stops.
    currency_symbol: String,
    digits: usize,
    /// The decimal separator that the file proves.
    decimal_separator: Option<char>,
}

impl PriceFormat {
    /// `texts` are all prices of the file.
    pub fn infer<'a>(currency_code: &str, texts: impl Iterator<Item = &'a str>) -> Self {
        let symbol = Currency::from_code(currency_code).map(|currency| currency.symbol().symbol);
        let separators = texts.filter_map(|text| find_decimal_separator(&split_amount(text).0));
        Self {
            currency_code: currency_code.to_owned(),
            currency_symbol: normalize_marker(&symbol.unwrap_or_default()),
            digits: get_currency_digits(currency_code).into(),
            decimal_separator: separators.unique().exactly_one().ok(),
        }
    }

    /// Returns the amount in minor units.
    pub fn parse_price(&self, text: &str) -> Result<i64, RowProblem> {
        let (number, marker) = split_amount(text);
        if !number.is_empty() && marker.contains(NEGATIVE_MARKS) {
            return Err(RowProblem::NegativePrice);
        }
        if !self.is_own_currency(&marker) {
            return Err(RowProblem::InvalidPrice);
        }
        let decimal_separator = match (
            find_decimal_separator(&number),
            number
                .chars()
                .find(|character| SEPARATORS.contains(character)),
        ) {
            (None, Some(separator)) => {
                Some(self.resolve_decimal_separator(separator, !marker.is_empty())?)
            }
            (separator, _) => separator,
        };
        let (whole, fraction) = decimal_separator
            .and_then(|separator| number.split_once(separator))
            .unwrap_or((&number, ""));
        self.convert_to_minor(whole, fraction)
            .ok_or(RowProblem::InvalidPrice)
    }

    /// Accepts the code, the symbol, both, or a form such as `US$`.
    fn is_own_currency(&self, marker: &str) -> bool {
        let marker = marker.replacen(&self.currency_code, "", 1);
        let code_prefix = marker
            .strip_suffix('$')
            .filter(|_| self.currency_symbol.ends_with('$'));
        marker.is_empty()
            || marker == self.currency_symbol
            || code_prefix.is_some_and(|prefix| self.currency_code.starts_with(prefix))
    }

    /// Decides for a number such as `1,450`, whose only `separator` precedes three digits.
    fn resolve_decimal_separator(
        &self,
        separator: char,
        has_currency: bool,
    ) -> Result<char, RowProblem> {
        let has_three_decimals = self.digits >= 3;
        match self.decimal_separator {
            Some(proven) if proven != separator || has_three_decimals => Ok(proven),
            None if has_three_decimals && separator == '.' => Ok('.'),
            // Formatted money has no more decimals than its currency, while a bare `1.450` can be
            // a database's decimal number.
            None if !has_three_decimals && (has_currency || separator == ',') => {
                Ok(get_other_separator(separator))
            }
            _ => Err(RowProblem::AmbiguousPrice),
        }
    }

    fn convert_to_minor(&self, whole: &str, fraction: &str) -> Option<i64> {
        let groups: Vec<&str> = whole.split(SEPARATORS).collect();
        // Indian grouping has pairs before the last three digits: 1,45,000.
        let is_grouped_correctly = match groups.as_slice() {
            [first, middle @ .., last] => {
                (1..=3).contains(&first.len())
                    && middle.iter().all(|group| (2..=3).contains(&group.len()))
                    && last.len() == 3
            }
            _ => !whole.is_empty(),
        };
        let fraction = fraction.trim_end_matches('0');
        if !is_grouped_correctly || fraction.len() > self.digits {
            return None;
        }
        let minor: i64 = format!(
            "{}{fraction:0<width$}",
            groups.concat(),
            width = self.digits
        )
        .parse()
        .ok()?;
        PriceMinor::try_from(minor).ok().map(i64::from)
    }
}

pub fn parse_price_minor(text: &str) -> Result<i64, RowProblem> {
    match text.parse::<i64>() {
        Ok(..0) => Err(RowProblem::NegativePrice),
        Ok(minor) if PriceMinor::try_from(minor).is_ok() => Ok(minor),
        _ => Err(RowProblem::InvalidPriceMinor),
    }
}

/// Splits `text` into the number, from its first digit to its last, and the text around it.
fn split_amount(text: &str) -> (String, String) {
    let is_other = |character: char| !character.is_ascii_digit();
    let prefix = &text[..text.len() - text.trim_start_matches(is_other).len()];
    let number = text.trim_matches(is_other);
    let suffix = &text[prefix.len() + number.len()..];
    // `.50` has no digit before its separator, whereas the full stop in `kr.50` ends a word.
    let (prefix, leading_digits) = match prefix.strip_suffix(SEPARATORS) {
        Some(rest) if !rest.ends_with(char::is_alphabetic) && !number.is_empty() => (rest, "0."),
        _ => (prefix, ""),
    };
    let number = format!("{leading_digits}{}", number.replace([' ', '\'', '’'], ""));
    (number, normalize_marker(&format!("{prefix}{suffix}")))
}

fn normalize_marker(marker: &str) -> String {
    marker.replace([' ', '.'], "").to_uppercase()
}

/// Returns the decimal separator that `number` proves on its own, which need not occur in it.
fn find_decimal_separator(number: &str) -> Option<char> {
    let (index, separator) = number
        .char_indices()
        .rfind(|(_, character)| SEPARATORS.contains(character))?;
    let (whole, fraction) = (&number[..index], &number[index + 1..]);
    if whole.contains(separator) {
        return Some(get_other_separator(separator));
    }
    let can_be_grouping = fraction.len() == 3 && whole.len() <= 3 && !whole.starts_with('0');
    (!can_be_grouping).then_some(separator)
}

fn get_other_separator(separator: char) -> char {
    if separator == '.' { ',' } else { '.' }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_alone(currency_code: &str, text: &str) -> Result<i64, RowProblem> {
        PriceFormat::infer(currency_code, [text].into_iter()).parse_price(text)
    }

    #[test]
    fn spellings_of_an_amount_have_one_value() {
        for text in [
            "1450",
            "1450.0",
            "1450.0000",
            "$1,450.00",
            "1.450,00",
            "1 450,00",
            "1'450.00",
            "1,450",
            "US$ 1,450",
            "$1,450.00 USD",
        ] {
            assert_eq!(parse_alone("USD", text), Ok(145_000), "{text}");
        }
    }

    #[test]
    fn amounts_use_the_digits_and_symbol_of_the_currency() {
        for (currency_code, text, expected) in [
            ("EUR", "1.450 €", 145_000),
            ("EUR", "19,9", 1990),
            ("USD", "$.50", 50),
            ("JPY", "¥145,000", 145_000),
            ("KWD", "12.500", 12_500),
            ("INR", "₹1,45,000", 14_500_000),
        ] {
            assert_eq!(parse_alone(currency_code, text), Ok(expected), "{text}");
        }
    }

    #[test]
    fn bare_number_with_three_digits_after_a_point_is_ambiguous() {
        assert_eq!(parse_alone("USD", "1.450"), Err(RowProblem::AmbiguousPrice));
    }

    #[test]
    fn another_row_proves_the_separator() {
        let format = PriceFormat::infer("EUR", ["1.450", "780,50"].into_iter());

        assert_eq!(format.parse_price("1.450"), Ok(145_000));
    }

    #[test]
    fn spellings_of_a_negative_amount_are_refused() {
        for text in ["-50", "-$50.00", "$-50", "($50.00)", "50-", "−50"] {
            assert_eq!(
                parse_alone("USD", text),
                Err(RowProblem::NegativePrice),
                "{text}"
            );
        }
    }

    #[test]
    fn malformed_amounts_are_refused() {
        for text in [
            "€50",
            "50 CAD",
            "1.5k",
            "1e3",
            "100-200",
            "10.9999",
            "1,45.00",
            "1.2.3",
            "$",
            "N/A",
            "99999999999999999999",
        ] {
            assert_eq!(
                parse_alone("USD", text),
                Err(RowProblem::InvalidPrice),
                "{text}"
            );
        }
    }
}
