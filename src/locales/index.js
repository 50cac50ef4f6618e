import { en } from './en';
import { es } from './es';

/** i18next resources: one namespace for each feature, as in `t('clients:form.save')`. */
export const resources = { en, es };

/** The first language is the default. */
export const LANGUAGES = Object.keys(resources);
