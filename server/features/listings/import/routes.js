import { errorMessage, ERRORS, Refusal } from '@genchi/domain/errors';
import {
  CSV_ENCODINGS,
  IMPORT_LIMITS,
  MAX_IMPORT_BYTES,
} from '@genchi/domain/eventImport';
import { MINUTE } from '@genchi/domain/time';
import { requestLanguage } from '../../../platform/language.js';
import {
  arrayOf,
  boolean,
  choice,
  integer,
  nullable,
  shape,
  text,
} from '../../../platform/schemas.js';
import { readUpload } from '../../../platform/uploads.js';
import { addUnlisted } from '../addListings.js';
import { separateListed } from '../listingKeys.js';
import { listingSchema } from '../schemas.js';
import { readListings } from './readListings.js';
import { writeTemplate } from './template.js';

const MAX_ERRORS_NAMED = 500;
const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const place = { sheet: text, row: integer };
const importedRows = arrayOf(shape({ ...place, ...listingSchema.properties }));
const outcome = {
  items: importedRows,
  skipped: importedRows,
  errors: arrayOf(
    shape({
      ...place,
      column: nullable(text),
      header: text,
      value: text,
      code: text,
      message: text,
    }),
  ),
  errorCount: integer,
  ignoredColumns: arrayOf(text),
};

const readRequest = async request => {
  const file = await readUpload(request, {
    maxBytes: MAX_IMPORT_BYTES,
    tooLarge: new Refusal('import_too_large', { values: IMPORT_LIMITS }),
  });
  const { errors, ...read } = await readListings(file, request.query.encoding);
  const language = requestLanguage(request);
  return {
    ...read,
    errorCount: errors.length,
    errors: errors
      .slice(0, MAX_ERRORS_NAMED)
      .map(error => ({ ...error, message: errorMessage(error, language) })),
  };
};

export const importRoutes = (app, services) => {
  app.post(
    '/operator/events/import',
    {
      config: { access: 'operator', rateLimit: { max: 300, windowMs: MINUTE } },
      schema: {
        summary:
          'List every new row of an .xlsx or CSV file, or none if a row has errors',
        querystring: shape({
          dryRun: { ...boolean, default: false },
          encoding: { ...choice(Object.keys(CSV_ENCODINGS)), default: 'utf-8' },
        }),
        response: {
          200: shape(outcome),
          422: shape({
            ...outcome,
            error: shape({ code: text, message: text }),
          }),
        },
      },
    },
    async (request, reply) => {
      const { listings, ...findings } = await readRequest(request);
      if (request.query.dryRun) {
        return { ...findings, ...(await separateListed(services, listings)) };
      }
      if (findings.errorCount > 0) {
        const error = new Refusal('import_has_errors');
        reply.code(ERRORS[error.code].status);
        return { ...findings, items: [], skipped: [], error };
      }
      const added = await addUnlisted(services, listings, {
        operatorId: request.user.id,
        action: 'import_events',
      });
      return { ...findings, ...added };
    },
  );

  app.get(
    '/operator/events/template',
    {
      config: { access: 'operator' },
      schema: { summary: 'An empty .xlsx file with the import columns' },
    },
    async (request, reply) =>
      reply.type(XLSX_TYPE).send(await writeTemplate(requestLanguage(request))),
  );
};
