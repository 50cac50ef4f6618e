import { en } from './en';
import { es } from './es';

/** i18next resources: one namespace for each feature, as in `t('clients:form.save')`. */
export const resources = { en, es };

/** The first language is the default. */
export const LANGUAGES = Object.keys(resources);

/** Each language is named in itself, so that a user can find it from any other. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];
