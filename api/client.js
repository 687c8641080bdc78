import { onlineManager } from "@tanstack/react-query";
import { AxiosError, create as createAxios, isAxiosError } from "axios";
import { OpenAPIClientAxios } from "openapi-client-axios";

import definition from "./openapi.json";
import { expireSession, useSessionStore } from "../state/session";
import { usePendingRouteStore } from "../state/workspace";

const REQUEST_TIMEOUT_MS = 15_000;

/** A failed call. `code` is the server's error code, or `offline`, `timeout`, `network` or `unknown`. */
export class ApiError extends Error {
  constructor({ code, message, params = {} }, status) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.params = params;
    this.status = status;
  }
}

/** Keeps what is needed to build a request. */
function removeSchemas({ operationId, parameters = [] }) {
  return { operationId, parameters: parameters.map(({ name, in: location }) => ({ name, in: location })) };
}

/** @type {import("./schema").Client} one method per operation id, each resolving to the axios response */
export const api = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

// `initSync` copies every schema and takes time quadratic in its operation count, so it gets one bare path at a time.
for (const [path, pathItem] of Object.entries(definition.paths)) {
  const operations = Object.entries(pathItem).map(([method, operation]) => [method, removeSchemas(operation)]);
  const paths = { [path]: Object.fromEntries(operations) };
  new OpenAPIClientAxios({ definition: { paths }, axiosInstance: api }).initSync();
}

export function setServerUrl(serverUrl) {
  if (!serverUrl) throw new Error("serverUrl is empty; set AWNING_SERVER_URL when building the app");
  api.defaults.baseURL = serverUrl.replace(/\/$/, "");
}

/** Makes a path on the server, such as an upload's URL, absolute. */
export function resolveServerUrl(url) {
  return url.startsWith("/") ? api.defaults.baseURL + url : url;
}

export function getAuthorizationHeaders() {
  const { token } = useSessionStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function convertAxiosError({ response, code, message }) {
  if (response?.data?.code) return new ApiError(response.data, response.status);
  if (response) return new ApiError({ code: "unknown", message }, response.status);
  return new ApiError({ code: code === AxiosError.ETIMEDOUT ? "timeout" : "network", message });
}

api.interceptors.request.use((config) => {
  if (!onlineManager.isOnline()) throw new ApiError({ code: "offline", message: `${config.url} requested offline` });
  config.headers.set(getAuthorizationHeaders());
  return config;
});

api.interceptors.response.use(undefined, (error) => {
  if (!isAxiosError(error)) throw error;
  // A late 401 for a previous token must not end the current session.
  const { Authorization: currentHeader } = getAuthorizationHeaders();
  const usedCurrentToken = currentHeader !== undefined && error.config?.headers.Authorization === currentHeader;
  if (error.response?.status === 401 && usedCurrentToken) {
    expireSession();
    usePendingRouteStore.setState({ route: { name: "SignIn" } });
  }
  throw convertAxiosError(error);
});
