import { t } from "i18next";

import { describeProgress } from "./describeProgress";
import { applyVariant } from "../../../locales/i18n";
import { buildOrder } from "../../../test/builders";

const NOW = "2027-01-08T10:00:00Z";
const SLOT = { slotStart: "2027-01-08T11:00:00Z", slotEnd: "2027-01-08T11:30:00Z" };
const formatTime = (instant) => instant.slice(11, 16);
const formatters = { formatTime, formatSlot: (start, end) => `${formatTime(start)}–${formatTime(end)}` };

function listProgressTexts({ task, ...fields }, tracking) {
  const order = buildOrder({ ...fields, task: { kind: "delivery", status: "unassigned", ...task } });
  applyVariant(order.fulfillmentType);
  const input = { t, formatters, storeName: "Corner Shop", order, tracking, currentTime: Date.parse(NOW) };
  const { caption, title } = describeProgress(input);
  return [caption, title].filter(Boolean);
}

it.each([
  [{ status: "placed" }, ["Waiting for Corner Shop to confirm", "Arrives by 10:15"]],
  [{ status: "accepted" }, ["We’re getting your order ready", "Arrives by 10:15"]],
  [{ status: "accepted", ...SLOT }, ["Your order is confirmed", "11:00–11:30"]],
  [{ status: "ready", promisedAt: "2027-01-08T09:59:00Z" }, ["Your order is ready", "Running late"]],
  [{ status: "ready", fulfillmentType: "visit", ...SLOT }, ["Your booking is confirmed", "11:00–11:30"]],
  [{ status: "out_for_delivery" }, ["On the way", "Arrives by 10:15"]],
  [{ status: "out_for_delivery", task: { agentName: "Ravi Nair" } }, ["Ravi is on the way", "Arrives by 10:15"]],
  [{ status: "ready", task: { status: "failed" } }, ["We couldn’t complete the trip", "There’s been a delay"]],
])("describes an order with %j", (fields, expectedTexts) => {
  expect(listProgressTexts(fields)).toEqual(expectedTexts);
});

it.each([
  ["accepted", { kind: "collection", status: "assigned" }, "We’ll collect your items"],
  ["accepted", { kind: "collection", status: "picked" }, "We have your items"],
  ["accepted", { kind: "collection", status: "delivered" }, "We have your items"],
  ["ready", { kind: "delivery", status: "unassigned" }, "Your order is ready"],
])("describes a round trip that is %s with task %j", (status, task, expectedTitle) => {
  expect(listProgressTexts({ fulfillmentType: "round_trip", status, task })).toEqual([expectedTitle]);
});

it.each([
  [{ agent: { at: NOW }, distanceKm: 1.2, etaMin: 8 }, "Arrives in 8 min"],
  [{ agent: { at: NOW }, distanceKm: 0.01, etaMin: 1 }, "At your address"],
  [{ agent: { at: "2027-01-08T09:55:00Z" }, distanceKm: 1.2, etaMin: 8 }, "Arrives by 10:15"],
])("derives the title from tracking %j", (tracking, expectedTitle) => {
  expect(listProgressTexts({ status: "out_for_delivery" }, tracking)).toContain(expectedTitle);
});
