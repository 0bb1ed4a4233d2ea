import { DEFAULT_LANGUAGE, LANGUAGES } from '@genchi/domain/languages';
import Negotiator from 'negotiator';

export const requestLanguage = request =>
  new Negotiator(request).language(LANGUAGES) ?? DEFAULT_LANGUAGE;
