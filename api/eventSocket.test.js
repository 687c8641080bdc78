import { once } from "node:events";
import { WebSocket, WebSocketServer } from "ws";

import { openEventSocket, subscribeToEvent } from "./eventSocket";

// Jest resolves `ws` with React Native's export conditions, which select its browser stub.
jest.mock("ws", () => jest.requireActual("../node_modules/ws/index.js"));

const CREDENTIALS = { token: "token", storeId: "store-1", principalType: "staff" };

let server;
let socket;

function waitForEvent(type) {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToEvent(type, (data) => {
      unsubscribe();
      resolve(data);
    });
  });
}

async function acceptConnection() {
  const [connection] = await once(server, "connection");
  const [firstMessage] = await once(connection, "message");
  return { connection, firstMessage: JSON.parse(firstMessage) };
}

function connectSocket(onRefused) {
  socket = openEventSocket({ url: `ws://127.0.0.1:${server.address().port}`, credentials: CREDENTIALS, onRefused });
  return acceptConnection();
}

beforeEach(async () => {
  globalThis.WebSocket = WebSocket;
  server = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  await once(server, "listening");
});

afterEach(() => {
  socket.close();
  server.close();
});

it("authenticates in its first message", async () => {
  const { firstMessage } = await connectSocket();

  expect(firstMessage).toEqual(CREDENTIALS);
});

it.each(["order.updated", "task.updated", "agent.location", "chat.message"])(
  "delivers %s to its subscriber",
  async (type) => {
    const { connection } = await connectSocket();

    connection.send(JSON.stringify({ type, data: { id: "1" } }));

    expect(await waitForEvent(type)).toEqual({ id: "1" });
  },
);

it("reconnects and authenticates again after the connection drops", async () => {
  const { connection } = await connectSocket();

  connection.terminate();

  expect((await acceptConnection()).firstMessage).toEqual(CREDENTIALS);
});

it("stops reconnecting when the server refuses the token", async () => {
  await new Promise((resolve) => connectSocket(resolve).then(({ connection }) => connection.close(4401)));

  expect(socket.shouldReconnect).toBe(false);
});
