"""Generates bad input from a JSON schema. Each mutation changes one place in an otherwise valid value."""

from typing import NamedTuple
from uuid import UUID

WRONG_TYPE_VALUES = [None, True, "", "text", 0, -1, 1.5, [], [None], {}, {"a": {"a": []}}]
EXTREME_NUMBERS = [2**31, 2**63, -(2**63) - 1, 10**30, 1e308, float("inf"), float("nan"), "1e999", "٣"]
UNUSUAL_TEXTS = [" ", "\x00", "a\x00b", "a\r\nBcc: b", "%_\\'\";--", "{{a}}{0}%s", "../..", "\u202eא", "²", "ß" * 32]
VALUES_BY_FORMAT = {
    "uuid": [str(UUID(int=0))],
    "date": ["2000-01-01", "2199-12-31", "0001-01-01", "9999-12-31"],
    "date-time": ["2000-01-01T00:00:00Z", "2199-12-31T23:59:59Z", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59Z"],
}
UNBOUNDED_TEXT_LENGTH = 3000
MAX_GENERATED_ITEM_COUNT = 1000


class Mutation(NamedTuple):
    location: str
    value: object


class MutationGenerator:
    """Tries each field's boundary values, which usually pass validation, and `sample_count` random invalid ones."""

    def __init__(self, schemas_by_name, random, row_ids, sample_count):
        self.schemas_by_name = schemas_by_name
        self.random = random
        self.row_ids = row_ids
        self.sample_count = sample_count

    def resolve_schema(self, schema):
        if "$ref" in schema:
            return self.resolve_schema(self.schemas_by_name[schema["$ref"].rpartition("/")[2]])
        return self.resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema

    def build_valid_value(self, schema):
        schema = self.resolve_schema(schema)
        if choices := schema.get("enum") or VALUES_BY_FORMAT.get(schema.get("format")):
            return choices[0]
        match schema.get("type"):
            case "object" if "properties" in schema:
                return {name: self.build_valid_value(schema["properties"][name]) for name in schema.get("required", [])}
            case "object":
                return {"en": "text"}
            case "array":
                return [self.build_valid_value(schema["items"])] * max(schema.get("minItems", 1), 1)
            case "integer" | "number":
                return max(int(schema.get("minimum", 1)), 1)
            case "boolean":
                return True
        return "text"

    def list_boundary_values(self, schema):
        if schema.get("format") == "uuid":
            return VALUES_BY_FORMAT["uuid"] + self.random.sample(self.row_ids, self.sample_count)
        if choices := schema.get("enum") or VALUES_BY_FORMAT.get(schema.get("format")):
            return self.random.sample(choices, min(len(choices), self.sample_count + 1))
        match schema.get("type"):
            case "integer" | "number":
                return [int(schema.get("minimum", -(2**63))), int(schema.get("maximum", 2**64))]
            case "boolean":
                return [not schema.get("default")]
            case "string":
                length = schema.get("maxLength", UNBOUNDED_TEXT_LENGTH)
                return ["😀" * length, "9" * length, *self.random.sample(UNUSUAL_TEXTS, self.sample_count)]
        return []

    def generate_child_mutations(self, schema, value):
        if schema.get("type") == "array":
            first_item = value[0] if value else self.build_valid_value(schema["items"])
            for item_count in (0, 2, schema.get("maxItems", MAX_GENERATED_ITEM_COUNT)):
                yield Mutation(f"[item_count={item_count}]", [first_item] * item_count)
            for location, item in self.generate_mutations(schema["items"], first_item):
                yield Mutation(f"[0]{location}", [item, *value[1:]])
        if schema.get("type") == "object":
            properties = schema.get("properties", {"en": {"type": "string", "maxLength": 120}})
            for name, property_schema in properties.items():
                for location, child in self.generate_mutations(property_schema, value.get(name)):
                    yield Mutation(f".{name}{location}", value | {name: child})

    def generate_mutations(self, schema, valid_value):
        schema = self.resolve_schema(schema)
        overlong_text = "a" * (schema.get("maxLength", UNBOUNDED_TEXT_LENGTH) + 1)
        invalid_values = [*WRONG_TYPE_VALUES, *EXTREME_NUMBERS, *UNUSUAL_TEXTS, overlong_text]
        for value in self.list_boundary_values(schema) + self.random.sample(invalid_values, self.sample_count):
            yield Mutation(f"={value!r:.40}", value)
        yield from self.generate_child_mutations(
            schema, self.build_valid_value(schema) if valid_value is None else valid_value
        )
