import { writeFile } from 'node:fs/promises';
import { apiRoutes } from '../src/routes/index.js';
import { createOpenApiDocument } from '../src/routes/openApi.js';

const documentJson = JSON.stringify(createOpenApiDocument(apiRoutes), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${documentJson}\n`);
