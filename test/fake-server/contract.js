import { readFileSync } from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

const document = parse(readFileSync(path.join(__dirname, '../../server/openapi.yaml'), 'utf8'));
const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
ajv.addSchema(document, 'openapi');

/** Every route of the OpenAPI file, as 'GET /leads/{id}'. */
export const DOCUMENTED_ROUTES = Object.entries(document.paths).flatMap(([routePath, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${routePath}`),
);

function findBodyViolations(label, location, body) {
  const pointer = [...location, 'content', 'application/json', 'schema']
    .map((segment) => encodeURIComponent(segment.replaceAll('/', '~1')))
    .join('/');
  const validate = ajv.getSchema(`openapi#/${pointer}`);
  if (!validate) return body === undefined ? [] : [`${label} has an undocumented body`];
  return validate(body) ? [] : [ajv.errorsText(validate.errors, { dataVar: label })];
}

/** Returns how a successful exchange differs from server/openapi.yaml. */
export function findContractViolations(request, { status, body }) {
  const [method, routePath] = request.route.split(' ');
  const location = ['paths', routePath, method.toLowerCase()];
  const operation = document.paths[routePath][method.toLowerCase()];
  if (!operation.responses[status]) return [`status ${status} is undocumented`];

  const queryNames = (operation.parameters ?? []).map(({ name }) => name);
  return [
    ...Object.keys(request.query)
      .filter((name) => !queryNames.includes(name))
      .map((name) => `query parameter ${name} is undocumented`),
    ...(operation.requestBody
      ? findBodyViolations('request', [...location, 'requestBody'], request.body)
      : []),
    ...findBodyViolations('response', [...location, 'responses', String(status)], body),
  ];
}
