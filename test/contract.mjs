// Validates the in-memory API's traffic against the server's OpenAPI file.
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { findRoute } from '../dev/api/findRoute.mjs';

function indexOperations(contract) {
  return Object.fromEntries(
    Object.entries(contract.paths).flatMap(([path, pathItem]) =>
      Object.entries(pathItem).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}

/**
 * Returns a function that lists, in sentences, how an exchange breaks the contract. A request body
 * is checked only if the request succeeded, since a test may send a bad one on purpose.
 * @param {object} contract The parsed OpenAPI file.
 * @returns {(exchange: {request: object, response?: object}) => string[]}
 */
export function createContractValidator(contract) {
  const operations = indexOperations(contract);
  const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
  ajv.addSchema({ $id: 'contract', components: contract.components });

  function findBodyViolations(definition, body) {
    const reference = definition?.content?.['application/json']?.schema.$ref;
    if (!reference) {
      return [];
    }
    const validate = ajv.getSchema(`contract${reference}`);
    return validate(JSON.parse(JSON.stringify(body ?? null)))
      ? []
      : validate.errors.map(
          error => `${reference.split('/').pop()}${error.instancePath} ${error.message}`,
        );
  }

  function findOperationViolations(operation, request, { status, data }) {
    if (status >= 400) {
      return findBodyViolations(contract.components.responses.Error, data);
    }
    const definition = operation.responses[status] ?? operation.responses[201];
    if (!definition) {
      return [`status ${status} is not in the contract`];
    }
    return [
      ...findBodyViolations(operation.requestBody, request.body),
      ...findBodyViolations(definition, data),
    ];
  }

  return function findContractViolations({ request, response }) {
    const route = findRoute(Object.keys(operations), request.method, request.path);
    if (!route) {
      return [`${request.method} ${request.path} is not in the contract`];
    }
    const violations = response
      ? findOperationViolations(operations[route], request, response)
      : [];
    return violations.map(violation => `${route}: ${violation}`);
  };
}
