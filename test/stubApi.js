import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";

import { api } from "../api/client";
import definition from "../api/openapi.json";

const OPERATIONS = Object.entries(definition.paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId }]) => ({
      operationId,
      method,
      parameterCount: path.split("{").length,
      pathPattern: new RegExp(`^${path.replace(/\{\w+\}/g, "[^/]+")}$`),
    })),
  )
  .sort((first, second) => first.parameterCount - second.parameterCount);

class ErrorResponse {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

export function buildErrorResponse(status, code, params = {}) {
  return new ErrorResponse(status, { code, message: code, params });
}

/**
 * Answers API calls from `responses`, which maps an operation id to a body, or to a function of `{params, body}`.
 * Any other operation gets a 404.
 */
export function stubApi(responses) {
  api.defaults.adapter = async (config) => {
    const { operationId } = OPERATIONS.find(
      ({ method, pathPattern }) => method === config.method && pathPattern.test(config.url),
    );
    const stub = operationId in responses ? responses[operationId] : buildErrorResponse(404, "not_found");
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const result = typeof stub === "function" ? await stub({ params: config.params, body }) : stub;
    if (result instanceof ErrorResponse) throw new AxiosError(operationId, "ERR_BAD_REQUEST", config, null, result);
    return { status: 200, data: result, headers: {}, config };
  };
}

/** Waits until `stub`, a `jest.fn` among the responses of `stubApi`, is called, and returns its latest request body. */
export async function waitForRequestBody(stub) {
  await waitFor(() => expect(stub).toHaveBeenCalled());
  return stub.mock.lastCall[0].body;
}
