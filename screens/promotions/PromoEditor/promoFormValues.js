const NEW_PROMO = {
  code: "",
  type: "percent",
  value: 10,
  minOrderMinor: 0,
  startsAt: null,
  endsAt: null,
  maxUses: null,
  oncePerCustomer: false,
};

/** Each type has its own value field, so that switching type never reads a percentage as an amount. */
export function buildFormValues(promo = NEW_PROMO) {
  const { code, type, value, minOrderMinor, startsAt, endsAt, maxUses, oncePerCustomer } = promo;
  const valuesByType = { percent: null, fixed: null, [type]: value };
  return { code, type, valuesByType, minOrderMinor: minOrderMinor || null, startsAt, endsAt, maxUses, oncePerCustomer };
}

export function buildPromoBody({ code, valuesByType, minOrderMinor, ...fields }) {
  return {
    ...fields,
    code: code.trim().toUpperCase(),
    value: valuesByType[fields.type] || 0,
    minOrderMinor: minOrderMinor || 0,
  };
}
