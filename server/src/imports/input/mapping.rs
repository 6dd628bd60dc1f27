//! Decides which column of a CSV file holds each field.

use std::collections::BTreeMap;

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::{
    IntoParams, PartialSchema, ToSchema,
    openapi::path::{Parameter, ParameterBuilder, ParameterIn},
};

use crate::imports::{
    fields::{Field, normalize_header},
    problems::{FileError, FileProblem, create_excerpt},
};

/// The header of the column that holds each field.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct ColumnMapping(BTreeMap<Field, String>);

/// The last mapping that an owner confirmed, with all headers of that file.
#[derive(Serialize, Deserialize)]
pub struct RememberedMapping {
    pub headers: Vec<String>,
    pub mapping: ColumnMapping,
}

impl ColumnMapping {
    /// Takes the query parameters that are named as fields. Returns `None` without any.
    pub fn from_parameters(mut parameters: BTreeMap<String, String>) -> Option<Self> {
        let columns: BTreeMap<_, _> = Field::ALL
            .into_iter()
            .filter_map(|field| Some((field, parameters.remove(field.get_name())?)))
            .collect();
        (!columns.is_empty()).then_some(Self(columns))
    }

    /// Returns the mapping for a request that states none. It lacks a required field when the
    /// owner has to map the columns.
    pub fn find_default(headers: &[String], remembered: Option<RememberedMapping>) -> Self {
        let standard = Self::match_field_names(headers);
        let Some(remembered) = remembered else {
            return standard;
        };
        // A mapping that was made for other headers would hide this file's standard columns.
        let is_preferred =
            !standard.is_complete() || sort_keys(headers) == sort_keys(&remembered.headers);
        let columns = remembered.mapping.0.iter().map(|(&field, column)| {
            let index = find_columns(headers, column).next()?;
            Some((field, headers[index].clone()))
        });
        columns
            .collect::<Option<_>>()
            .filter(|_| is_preferred)
            .map_or(standard, Self)
    }

    fn match_field_names(headers: &[String]) -> Self {
        let mut mapping = Self::default();
        for field in Field::ALL {
            // Beside the standard columns, these two are extra columns.
            if !matches!(field, Field::StartTime | Field::EndTime) {
                mapping.add_match(field, headers, [field.get_name()]);
            }
        }
        mapping
    }

    /// Fills the unmapped fields from headers that other software commonly uses.
    pub fn add_suggestions(&mut self, headers: &[String]) {
        for field in Field::ALL {
            self.add_match(
                field,
                headers,
                [field.get_name()].into_iter().chain(field.get_aliases()),
            );
        }
    }

    /// Maps `field` to the first of `names` that is the header of an unused column.
    fn add_match<'a>(
        &mut self,
        field: Field,
        headers: &[String],
        names: impl IntoIterator<Item = &'a str>,
    ) {
        if self.has_field(field) || (field == Field::Price && self.has_field(Field::PriceMinor)) {
            return;
        }
        let header = names
            .into_iter()
            .flat_map(|name| find_columns(headers, name))
            .map(|index| &headers[index])
            .find(|header| !self.0.values().contains(header));
        if let Some(header) = header {
            self.0.insert(field, header.clone());
        }
    }

    pub fn get_column(&self, field: Field) -> Option<&str> {
        self.0.get(&field).map(String::as_str)
    }

    pub fn has_field(&self, field: Field) -> bool {
        self.0.contains_key(&field)
    }

    pub fn is_complete(&self) -> bool {
        self.list_missing_fields().is_empty()
    }

    fn list_missing_fields(&self) -> Vec<Field> {
        let end_field = if self.has_field(Field::EndTime) {
            Field::EndTime
        } else {
            Field::EndsAt
        };
        [
            Field::ExternalId,
            Field::ClientName,
            Field::LocationName,
            Field::StartsAt,
            end_field,
        ]
        .into_iter()
        .filter(|&field| !self.has_field(field))
        .collect()
    }

    /// Returns the column index of each mapped field.
    pub fn locate_columns(&self, headers: &[String]) -> Result<Vec<(Field, usize)>, FileError> {
        if !self.is_complete() {
            let names = self
                .list_missing_fields()
                .into_iter()
                .map(Field::get_name)
                .join(", ");
            let message = format!(
                "has no column for {names}; rename the columns, or map them with query parameters. The headers are {headers:?}"
            );
            return Err(FileError::new(FileProblem::MissingColumns, message));
        }
        let indexes = self
            .0
            .iter()
            .map(|(&field, column)| Ok((field, locate_column(headers, column)?)));
        indexes.collect()
    }
}

impl IntoParams for ColumnMapping {
    fn into_params(_: impl Fn() -> Option<ParameterIn>) -> Vec<Parameter> {
        let parameters = Field::ALL.map(|field| {
            ParameterBuilder::new()
                .name(field.get_name())
                .parameter_in(ParameterIn::Query)
                .description(Some("The header of the column that holds this field."))
                .schema(Some(String::schema()))
                .build()
        });
        parameters.into()
    }
}

/// Punctuation is ignored only when no header has the same, so `Event #` and `Event` stay apart.
fn find_columns(headers: &[String], column: &str) -> impl Iterator<Item = usize> + use<> {
    let mut indexes: Vec<usize> = headers
        .iter()
        .positions(|header| header.eq_ignore_ascii_case(column))
        .collect();
    if indexes.is_empty() {
        let key = normalize_header(column);
        indexes.extend(
            headers
                .iter()
                .positions(|header| normalize_header(header) == key),
        );
    }
    indexes.into_iter()
}

fn locate_column(headers: &[String], column: &str) -> Result<usize, FileError> {
    let excerpt = create_excerpt(column);
    match find_columns(headers, column).at_most_one() {
        Ok(Some(index)) => Ok(index),
        Ok(None) => Err(FileError::new(
            FileProblem::MissingColumns,
            format!("has no column {excerpt:?}"),
        )),
        Err(_) => {
            let message = format!("has several columns {excerpt:?}; rename all but one");
            let error = FileError::new(FileProblem::DuplicateColumn, message);
            Err(FileError {
                column: Some(excerpt),
                ..error
            })
        }
    }
}

fn sort_keys(headers: &[String]) -> Vec<String> {
    headers
        .iter()
        .map(|header| normalize_header(header))
        .sorted()
        .collect()
}
