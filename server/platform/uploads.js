import { Refusal } from '@genchi/domain/errors';

// The body is malformed, broke off, or holds no file.
const refuseBody = () => {
  throw new Refusal('invalid_request', { field: 'file' });
};

/** The one file of a multipart request, as `{ filename, bytes }`. */
export const readUpload = async (request, { maxBytes, tooLarge }) => {
  const part = await request
    .file({
      limits: { fileSize: maxBytes, files: 1, fields: 10 },
      // The plugin's own check misses a limit that falls at the end of a packet.
      throwFileSizeLimit: false,
    })
    .catch(refuseBody);
  const bytes = (await part?.toBuffer().catch(refuseBody)) ?? refuseBody();
  if (part.file.truncated) {
    throw tooLarge;
  }
  return { filename: part.filename, bytes };
};
