// Validates the in-memory API's traffic against the server's OpenAPI file.
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { findRoute } from '../dev/api/memoryApi';
import contract from '../server/api/openapi.yaml';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
ajv.addSchema({ $id: 'contract', components: contract.components });

const OPERATIONS = Object.fromEntries(
  Object.entries(contract.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  ),
);

function findSchemaViolations(reference, value) {
  if (!reference) {
    return [];
  }
  const validate = ajv.getSchema(`contract${reference}`);
  return validate(JSON.parse(JSON.stringify(value ?? null)))
    ? []
    : validate.errors.map(error => `${error.instancePath} ${error.message}`);
}

function findResponseViolations(operation, { status, data }) {
  if (status >= 400) {
    return findSchemaViolations('#/components/schemas/Error', data);
  }
  const response = operation.responses[status] ?? operation.responses[201];
  return response
    ? findSchemaViolations(response.content?.['application/json']?.schema.$ref, data)
    : [`status ${status} is not in the contract`];
}

/**
 * Returns a sentence for each way in which an exchange breaks the contract. A request body is
 * checked only if the request succeeded, since a test may send a bad one on purpose.
 * @param {{request: {method: string, path: string, body?: unknown}, response?: object}} exchange
 */
export function findContractViolations({ request, response }) {
  const route = findRoute(Object.keys(OPERATIONS), request.method, request.path);
  if (!route) {
    return [`${request.method} ${request.path} is not in the contract`];
  }
  if (!response) {
    return [];
  }
  const operation = OPERATIONS[route];
  const bodyReference = operation.requestBody?.content['application/json']?.schema.$ref;
  const hasAcceptedBody = request.body !== undefined && response.status < 400;
  return [
    ...(hasAcceptedBody ? findSchemaViolations(bodyReference, request.body) : []).map(
      violation => `${route} request: ${violation}`,
    ),
    ...findResponseViolations(operation, response).map(
      violation => `${route} response: ${violation}`,
    ),
  ];
}
