export function buildChatMessage(fields) {
  return {
    id: "message-1",
    orderId: "order-1",
    orderNumber: 1001,
    clientMessageId: "client-message-1",
    senderType: "customer",
    text: "Where is my order?",
    createdAt: "2027-01-08T09:50:00Z",
    ...fields,
  };
}

export function buildChatThread(fields) {
  return {
    id: "thread-1",
    orderId: "order-1",
    orderNumber: 1001,
    orderStatus: "accepted",
    customerName: "Maya Lin",
    lastMessage: buildChatMessage(),
    unreadCount: 0,
    ...fields,
  };
}

export function buildAlert({ params, ...fields } = {}) {
  return {
    id: "alert-1",
    kind: "no_agent_available",
    orderId: "order-1",
    outletId: "outlet-1",
    taskId: null,
    params: { orderNumber: 1001, outletName: "Islington", ...params },
    read: false,
    createdAt: "2027-01-08T09:50:00Z",
    ...fields,
  };
}
