import openApi from '../../openapi.json' with { type: 'json' };

/**
 * @typedef {object} Field
 * @property {(string | number)[]} path Starts with 'path', 'query', 'header' or 'body'.
 * @property {object} schema A JSON Schema without references or a null alternative.
 * @property {boolean} isRequired
 */

/**
 * Every operation of openapi.json, with each input field at any depth.
 * @type {{ name: string, method: string, pathTemplate: string, fields: Field[], hasBody: boolean }[]}
 */
export const OPERATIONS = Object.entries(openApi.paths).flatMap(([pathTemplate, operations]) =>
  Object.entries(operations).map(([method, { parameters = [], requestBody }]) => ({
    name: `${method.toUpperCase()} ${pathTemplate}`,
    method,
    pathTemplate,
    hasBody: Boolean(requestBody),
    fields: [
      ...parameters.flatMap((parameter) =>
        listFields(parameter.schema, [parameter.in, parameter.name], parameter.required),
      ),
      ...(requestBody ? listFields(requestBody.content['application/json'].schema, ['body']) : []),
    ],
  })),
);

function listFields(rawSchema, path, isRequired = false) {
  const schema = resolveSchema(rawSchema);
  const propertyFields = Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
    listFields(property, [...path, name], schema.required?.includes(name)),
  );
  const itemFields = schema.items ? listFields(schema.items, [...path, 0]) : [];
  return [{ path, schema, isRequired }, ...propertyFields, ...itemFields];
}

function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  if (schema.anyOf) return resolveSchema(schema.anyOf.find(({ type }) => type !== 'null'));
  return schema;
}
