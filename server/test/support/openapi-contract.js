import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

/** Makes every object schema closed, so that an undocumented field fails validation. */
function forbidAdditionalProperties(key, value) {
  const isObjectSchema = value?.type?.includes?.('object') && value.properties;
  return isObjectSchema ? { additionalProperties: false, ...value } : value;
}

const documentText = readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8');
export const openApiDocument = parse(documentText, forbidAdditionalProperties);

const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApiDocument, 'openapi');

function findPathTemplate(path) {
  return Object.keys(openApiDocument.paths).find((template) =>
    new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path.split('?')[0]),
  );
}

/** Asserts that openapi.yaml documents the response's status, body and error code. */
export function assertMatchesOpenApi(method, path, { status, body }) {
  const template = findPathTemplate(path);
  const label = `${method.toUpperCase()} ${template ?? path} -> ${status}`;
  const documented = openApiDocument.paths[template]?.[method]?.responses[status];
  assert.ok(documented, `${label} is not in openapi.yaml: ${JSON.stringify(body)}`);
  if (!documented.content) return;

  const keys = ['paths', template, method, 'responses', status, 'content', 'application/json'];
  const pointer = keys
    .map((key) => encodeURIComponent(String(key).replaceAll('/', '~1')))
    .join('/');
  const validate = ajv.getSchema(`openapi#/${pointer}/schema`);
  assert.ok(validate(body), `${label}: ${JSON.stringify(validate.errors)}`);
  if (status >= 400) {
    const documentedCodes = documented.description.split(', ');
    assert.ok(documentedCodes.includes(body.code), `${label} does not document ${body.code}`);
  }
}
