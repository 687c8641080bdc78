// Builds a response for every API operation from its OpenAPI schema.
import definition from "../api/openapi.json";

export const SAMPLE_ID = "00000000-0000-7000-8000-000000000001";

const VALUES_BY_FORMAT = { uuid: SAMPLE_ID, date: "2027-01-08", "date-time": "2027-01-08T09:40:00Z" };
const VALUES_BY_NAME = {
  closedDates: "2099-12-25",
  closesAt: "18:00",
  currency: "GBP",
  defaultLang: "en",
  email: "maya@example.com",
  lang: "en",
  langs: "en",
  name: "Sample",
  opensAt: "09:00",
  slug: "corner-shop",
  timeZone: "Europe/London",
};
// These are null only in states that the screens which read them never show.
const PRESENT_FIELD_NAMES = ["customer", "outlet"];

function buildSample(schema, name, isBlank) {
  const buildChild = (childSchema, childName = name) => buildSample(childSchema, childName, isBlank);

  if (schema.$ref) return buildChild(resolveReference(schema));
  if (schema.anyOf) {
    const isNullable = schema.anyOf.some(({ type }) => type === "null") && !PRESENT_FIELD_NAMES.includes(name);
    return isNullable && (isBlank || name === "nextCursor") ? null : buildChild(schema.anyOf[0]);
  }
  if (schema.enum) return schema.enum[0];
  if (schema.properties) {
    return Object.fromEntries(Object.entries(schema.properties).map(([key, child]) => [key, buildChild(child, key)]));
  }
  if (schema.type === "object") return { en: buildChild(schema.additionalProperties, "name") };
  if (schema.type === "array") {
    const enumValues = resolveReference(schema.items).enum;
    return enumValues ? enumValues.filter(() => !isBlank) : [buildChild(schema.items)];
  }
  if (schema.type === "boolean") return !isBlank;
  if (schema.type === "string") return VALUES_BY_FORMAT[schema.format] ?? VALUES_BY_NAME[name] ?? (isBlank ? "" : name);
  return isBlank ? 0 : 2;
}

function resolveReference(schema) {
  return schema.$ref ? definition.components.schemas[schema.$ref.split("/").at(-1)] : schema;
}

/** Returns `responses` for `stubApi`. With `isBlank`, each value is null, 0, false or "" where its type allows. */
export function buildSampleResponses({ isBlank }) {
  const operations = Object.values(definition.paths).flatMap(Object.values);
  const entries = operations.map(({ operationId, responses }) => {
    const schema = responses[200]?.content?.["application/json"]?.schema;
    return [operationId, schema ? buildSample(schema, operationId, isBlank) : null];
  });
  const responses = Object.fromEntries(entries);
  responses.getInvite.store.id = "other-store";
  responses.listCurrencies.items[0].code = VALUES_BY_NAME.currency;
  return responses;
}
