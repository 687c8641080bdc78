import { buildMembership } from "./builders";

export function buildAccount(fields) {
  return {
    user: { id: "user-1", email: "fern@example.com", name: "Fern Ashby", phone: "" },
    memberships: [buildMembership()],
    storefronts: [],
    ...fields,
  };
}

export function buildMember(fields) {
  return {
    id: "member-2",
    outletId: "outlet-1",
    email: "imogen@example.com",
    name: "Imogen Hart",
    phone: "",
    role: "manager",
    perms: ["manage_orders"],
    status: "active",
    invitedAt: "2027-01-08T09:40:00Z",
    ...fields,
  };
}

export function buildOutletDetail(fields) {
  return {
    id: "outlet-1",
    name: "Islington",
    description: "",
    imageUrl: null,
    address: "1 Upper Street, Islington",
    lat: 51.5362,
    lon: -0.103,
    approximate: false,
    instructions: "",
    phone: "",
    region: "North London",
    timeZone: "Europe/London",
    active: true,
    paused: false,
    openingStatus: { open: true, opensAt: null, closesAt: null },
    deliveryRadiusKm: 5,
    deliveryFeeMinor: 0,
    freeDeliveryThresholdMinor: null,
    minOrderMinor: 0,
    commissionRateBps: 0,
    autoDispatch: true,
    hours: null,
    closedDates: [],
    preparationMin: 20,
    slotLengthMin: 30,
    slotCapacity: null,
    turnaroundHours: 24,
    ...fields,
  };
}
