import { buildMembership, buildOrderLine } from "./builders";

export function buildPosition(fields) {
  return { lat: 51.54, lon: -0.1, at: new Date().toISOString(), ...fields };
}

export function buildContact(fields) {
  return {
    name: "Maya Lin",
    phone: "07700 900123",
    address: "22 Cedar Lane",
    lat: 51.55,
    lon: -0.1,
    approximate: false,
    instructions: "",
    ...fields,
  };
}

export function buildTask(fields) {
  return {
    id: "task-1",
    orderId: "order-1",
    orderNumber: 1001,
    orderStatus: "ready",
    kind: "delivery",
    fulfillmentType: "delivery",
    status: "assigned",
    actions: ["pickup", "fail"],
    agentId: "agent-1",
    agentName: "Ravi Nair",
    agentPhone: "",
    etaMin: 9,
    outletId: "outlet-1",
    outletName: "Islington",
    outlet: buildContact({ name: "Islington", address: "1 Upper Street", lat: 51.53 }),
    customerName: "Maya Lin",
    customer: buildContact(),
    lines: [buildOrderLine()],
    note: "",
    itemCount: 1,
    photoUrls: [],
    cashDueMinor: 250,
    cashCollectedMinor: 0,
    timeZone: "Europe/London",
    slotStart: null,
    readyAt: "2027-01-08T09:50:00Z",
    dueAt: "2027-01-08T10:15:00Z",
    pickedAt: null,
    completedAt: null,
    ...fields,
  };
}

export function buildPickedTask(fields) {
  return buildTask({
    status: "picked",
    orderStatus: "out_for_delivery",
    actions: ["deliver", "fail"],
    pickedAt: "2027-01-08T10:00:00Z",
    ...fields,
  });
}

export function buildTaskState(fields) {
  return { id: "task-1", orderNumber: 1001, status: "assigned", cancelled: false, returnRequired: false, ...fields };
}

export function buildAgent(fields) {
  return {
    id: "agent-1",
    storeId: "store-1",
    outletId: null,
    name: "Ravi Nair",
    email: "ravi@example.com",
    phone: "",
    status: "active",
    onDuty: true,
    permissionGranted: true,
    position: buildPosition(),
    activeTaskCount: 0,
    cashInHandMinor: 0,
    ...fields,
  };
}

export function buildAgentStatus(fields) {
  return { onDuty: true, taskStates: [], checkedAt: "2027-01-08T10:00:00Z", ...fields };
}

export function buildAgentOverview(fields) {
  return { ...buildAgent(), ...buildAgentStatus(), deliveredTodayCount: 0, tasks: [], stops: [], ...fields };
}

export function buildAgentMembership() {
  return buildMembership({ id: "agent-1", role: "agent", permissions: ["perform_delivery"] });
}

export function buildAgentAdapters({ granted = true } = {}) {
  const buildAsyncMock = (result) => jest.fn(async () => result);
  return {
    crashReporter: { recordError: jest.fn() },
    tokenStorage: { readToken: buildAsyncMock("token-1") },
    notifier: { requestPermission: buildAsyncMock(), showNotification: buildAsyncMock() },
    locationTracker: {
      defineTasks: jest.fn(),
      hasPermission: buildAsyncMock(granted),
      requestPermission: buildAsyncMock(granted),
      startTracking: buildAsyncMock(),
      stopTracking: buildAsyncMock(),
      openSettings: buildAsyncMock(),
    },
  };
}
