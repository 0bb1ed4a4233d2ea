import { Refusal } from '@genchi/domain/errors';

/** The one file of a multipart request, as `{ filename, bytes }`. */
export const readUpload = async (request, { maxBytes, tooLarge }) => {
  try {
    const file = await request.file({
      limits: { fileSize: maxBytes, files: 1, fields: 10 },
    });
    if (file) {
      return { filename: file.filename, bytes: await file.toBuffer() };
    }
  } catch (error) {
    // Every other failure here is a malformed or broken-off body.
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
      throw tooLarge;
    }
  }
  throw new Refusal('invalid_request', { field: 'file' });
};
